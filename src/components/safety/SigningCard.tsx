import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';
import { signRevision } from '@domain/safety/actions';
import { statementFor } from '@domain/safety/body';
import type { Signer } from '@domain/safety/document';
import { BLANK_CAPTURE_MESSAGE, captionImage, EMPTY_PAD_MESSAGE } from '@domain/safety/image';
import type { Revision } from '@domain/safety/parts';
import { compactStrokes, isPadEmpty, type Stroke } from '@domain/safety/strokes';
import { Button, Card, Column, describeError, Row, Text, useLayout } from '@/components/ui';
import { useSafetyWriter } from '@/hooks/safety';
import { createId } from '@/services/ids';
import { captureSignature } from '@/services/safety/capture';
import { SignatureFilm } from './SignatureFilm';
import { SignaturePad } from './SignaturePad';

interface SigningCardProps {
  revision: Revision;
  signer: Signer;
  /** They signed words that have since been replaced. */
  isSigningAgain: boolean;
  isLast: boolean;
  aside: ReactNode;
  onBegin: (personId: string) => void;
  onSigned: () => void;
}

/** Give it a key of its revision and signer, so that ink can never pass to other words or another name. */
export function SigningCard(props: SigningCardProps): ReactElement {
  const { revision, signer, onBegin } = props;
  const { twoPane } = useLayout();
  const write = useSafetyWriter();
  const film = useRef<View>(null);
  const [signatureId] = useState(createId);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  const caption = captionImage(signatureId, revision.bodyHash);
  const begin = useCallback(() => onBegin(signer.personId), [onBegin, signer.personId]);
  const addStroke = useCallback((stroke: Stroke) => {
    setStrokes((earlier) => [...earlier, stroke]);
    setFailure(null);
  }, []);

  async function confirm(): Promise<void> {
    const stored = compactStrokes(strokes);
    if (isPadEmpty(stored)) return setFailure(EMPTY_PAD_MESSAGE);
    setBusy(true);
    try {
      const imagePng = await captureSignature({ view: film, strokes, caption });
      if (imagePng === null) throw new Error(BLANK_CAPTURE_MESSAGE);
      const ink = { signatureId, strokes: stored, imagePng };
      await write((moment) => signRevision(revision, signer, ink, moment));
      props.onSigned();
    } catch (error) {
      setFailure(`Not saved. ${describeError(error)}`);
      setBusy(false);
    }
  }

  const confirmLabel = signer.isApprover
    ? 'Sign off permit'
    : props.isLast
      ? 'Confirm signature'
      : 'Confirm and pass on';
  return (
    <Card style={twoPane && styles.fill}>
      <SignatureFilm ref={film} strokes={strokes} caption={caption} />
      <Row align="flex-start">
        <Column grow gap="none">
          <Text variant="heading" role="heading" aria-live="polite">
            {signer.name}, please sign
          </Text>
          {props.isSigningAgain && (
            <Text variant="caption" color="warningText">
              The text has changed since you signed. Read it again.
            </Text>
          )}
          <Text variant="caption">{statementFor(revision.body, signer.personId)}</Text>
        </Column>
        {props.aside}
      </Row>
      <SignaturePad
        label={`Signature pad for ${signer.name}`}
        strokes={strokes}
        onBegin={begin}
        onStroke={addStroke}
        disabled={isBusy}
        fill={twoPane}
      />
      <Row>
        <Button
          large
          kind="tint"
          label="Clear"
          disabled={isBusy}
          onPress={() => setStrokes([])}
          style={styles.clear}
        />
        <Button large label={confirmLabel} busy={isBusy} onPress={confirm} style={styles.confirm} />
      </Row>
      {failure !== null && (
        <Text role="alert" variant="caption" color="criticalText" align="center">
          {failure}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  clear: { flexGrow: 1 },
  confirm: { flexGrow: 6, flexShrink: 1 },
});
