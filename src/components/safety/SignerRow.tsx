import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '@domain/dates';
import { describePerson, type Signer } from '@domain/safety/document';
import { Badge, Card, Column, Icon, Row, Text } from '@/components/ui';
import { space, touch } from '@/theme';

interface SignerRowProps {
  signer: Signer;
  isSelected: boolean;
  isSigning: boolean;
  onPress: () => void;
}

export function SignerRow({ signer, isSelected, isSigning, onPress }: SignerRowProps): ReactElement {
  const { name, signature, removal } = signer;
  const waiting = isSigning ? 'Signing' : 'To sign';
  const state = removal ? 'Removed' : signature ? `Signed at ${formatClock(signature.signedAt)}` : waiting;
  return (
    <Card
      selected={isSelected}
      onPress={onPress}
      accessibilityLabel={`${name}, ${state}`}
      style={styles.card}
    >
      <Row>
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2} color={removal ? 'secondary' : 'text'}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {describePerson(signer)}
          </Text>
        </Column>
        {signature && !removal ? (
          <Row gap="xs">
            <Icon name="check-circle" color="goodText" />
            <Text variant="strong" color="goodText">
              {formatClock(signature.signedAt)}
            </Text>
          </Row>
        ) : (
          <Badge label={state} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: touch.large, paddingVertical: space.sm, justifyContent: 'center' },
});
