import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { formatInstant } from '@domain/dates';
import { findWitness, isClockInDoubt, type StoredSignature } from '@domain/safety/document';
import { IMAGE_HEIGHT, IMAGE_WIDTH } from '@domain/safety/image';
import { Column, Row, Text } from '@/components/ui';
import { useRecord } from '@/hooks/records';
import { radius } from '@/theme';

const PICTURE_WIDTH = 280;

export function SignatureDetails({ signature }: { signature: StoredSignature }): ReactElement {
  const image = useRecord('signatureImage', signature.imageId).data;
  const witness = findWitness(signature);
  return (
    <Row wrap align="flex-start">
      <Image
        source={image ? { uri: `data:image/png;base64,${image.imagePng}` } : undefined}
        accessibilityLabel={`Signature of ${signature.printedName}`}
        style={styles.picture}
      />
      <Column gap="xs" style={styles.facts}>
        <Text variant="strong">
          {signature.printedName} signed {formatInstant(signature.signedAt)}
        </Text>
        <Text>{witness === null ? 'On their own session' : `Witnessed by ${witness}`}</Text>
        <Text variant="caption">
          {signature.version > 0
            ? `Received by the server ${formatInstant(signature.receivedAt)}`
            : 'Kept on this tablet until it syncs'}
        </Text>
        {isClockInDoubt(signature) && (
          <Text variant="caption" color="warningText">
            The tablet’s clock was wrong, so the time of signing is in doubt.
          </Text>
        )}
        <Text variant="caption">“{signature.statement}”</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: PICTURE_WIDTH,
    height: (PICTURE_WIDTH * IMAGE_HEIGHT) / IMAGE_WIDTH,
    borderRadius: radius.control,
  },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
