import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { formatClock } from '@domain/dates';
import { describePerson, type Signer } from '@domain/safety/document';
import { Badge, Card, Column, Icon, Row, Text, useLayout } from '@/components/ui';
import { space, touch } from '@/theme';
import { SHADOW_ROOM } from './ReadingPane';

const USUAL_ROW_PITCH = touch.large + space.sm;
const ROWS_ABOVE_SIGNER = 3;

interface SignerListProps {
  signers: readonly Signer[];
  /** The document still takes signatures. */
  isOpen: boolean;
  selected: Signer | null;
  signing: Signer | null;
  onChoose: (signer: Signer) => void;
}

export function SignerList({ signers, isOpen, selected, signing, onChoose }: SignerListProps): ReactElement {
  const { twoPane } = useLayout();
  const list = useRef<ScrollView>(null);
  const turn = signing ? signers.indexOf(signing) : null;

  // A whole crew is longer than the pane, so it follows the pen.
  useEffect(() => {
    if (turn !== null) list.current?.scrollTo({ y: Math.max(0, turn - ROWS_ABOVE_SIGNER) * USUAL_ROW_PITCH });
  }, [turn]);

  return (
    <ScrollView
      ref={list}
      scrollEnabled={twoPane}
      persistentScrollbar
      style={styles.list}
      contentContainerStyle={styles.rows}
    >
      {signers.length === 0 && (
        <Card>
          <Text color="secondary">Nobody is listed yet. Add the people who will sign.</Text>
        </Card>
      )}
      {signers.map((signer) => (
        <SignerRow
          key={signer.personId}
          signer={signer}
          isSelected={signer === selected}
          unsignedLabel={signer === signing ? 'Signing' : isOpen ? 'To sign' : 'Not signed'}
          onPress={() => onChoose(signer)}
        />
      ))}
    </ScrollView>
  );
}

interface SignerRowProps {
  signer: Signer;
  isSelected: boolean;
  unsignedLabel: string;
  onPress: () => void;
}

function SignerRow({ signer, isSelected, unsignedLabel, onPress }: SignerRowProps): ReactElement {
  const { name, signature, removal } = signer;
  const state = removal
    ? 'Removed'
    : signature
      ? `Signed at ${formatClock(signature.signedAt)}`
      : unsignedLabel;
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
  list: { flexGrow: 0, margin: -SHADOW_ROOM },
  rows: { gap: space.sm, padding: SHADOW_ROOM },
  card: { minHeight: touch.large, paddingVertical: space.sm, justifyContent: 'center' },
});
