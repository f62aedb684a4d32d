import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { countOf } from '@domain/numbers';
import { countSignatures, hasEnded } from '@domain/safety/document';
import { KINDS } from '@domain/safety/body';
import { Button, Card, describeError, Notice, Row, Text } from '@/components/ui';
import { useWorkspace } from '@/hooks/records';
import { useLostEdits } from '@/hooks/safety';
import { dismissLostEdit, type LostEdit } from '@/services/safety/lostEdits';
import { RevisionsDialog } from './RevisionsDialog';

/** Tells the member of their edits that lost to another's: all of them, or those of one well or document. */
export function LostEdits({ wellId, docId }: { wellId?: string; docId?: string }): ReactElement {
  const edits = useLostEdits().filter(
    ({ revision }) =>
      revision.wellId === (wellId ?? revision.wellId) && revision.docId === (docId ?? revision.docId),
  );
  return (
    <>
      {edits.map((edit) => (
        <LostEditCard key={edit.revision.id} {...edit} />
      ))}
    </>
  );
}

function LostEditCard({ document, revision }: LostEdit): ReactElement {
  const workspace = useWorkspace();
  const [isReading, setReading] = useState(false);
  const dismiss = useMutation({ mutationFn: () => dismissLostEdit(workspace, revision.id) });
  const signedCount = countSignatures(document, revision);
  const cause = hasEnded(document)
    ? `The ${KINDS[document.doc.kind].noun} ended with other text.`
    : `Another edit reached the server first, so the text by ${document.current.writtenByName} stands.`;

  return (
    <Card stripe="warning" title={`Your edit of “${revision.body.topic}” was not applied`}>
      <Text>
        {`${cause} Yours is kept${signedCount > 0 ? `, with ${countOf(signedCount, 'signature')}` : ''}.`}
      </Text>
      {dismiss.isError && <Notice tone="critical">{describeError(dismiss.error)}</Notice>}
      <Row wrap gap="sm" justify="flex-end">
        <Button kind="plain" label="Dismiss" onPress={dismiss.mutate} />
        <Button kind="tint" icon="history" label="Review my edit" onPress={() => setReading(true)} />
      </Row>
      {isReading && (
        <RevisionsDialog document={document} firstId={revision.id} onClose={() => setReading(false)} />
      )}
    </Card>
  );
}
