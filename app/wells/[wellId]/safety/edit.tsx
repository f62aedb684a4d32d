import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { reviseDocument } from '@domain/safety/actions';
import { type Body, KINDS } from '@domain/safety/body';
import { countSignatures, hasEnded, type SafetyDocument } from '@domain/safety/document';
import { goBack } from '@/components/frame';
import { DocumentEditor } from '@/components/safety/DocumentEditor';
import { DocumentLoader } from '@/components/safety/DocumentLoader';
import { DocumentText } from '@/components/safety/DocumentText';
import { Card, Notice, Text } from '@/components/ui';
import { useSafetyWriter } from '@/hooks/safety';

/** `from` names a revision whose words the form starts with, in place of the current ones. */
export default function EditDocumentScreen(): ReactElement {
  const { wellId, docId, from } = useLocalSearchParams<{ wellId: string; docId: string; from?: string }>();
  return (
    <DocumentLoader wellId={wellId} docId={docId}>
      {(document) => <Editor document={document} fromId={from} />}
    </DocumentLoader>
  );
}

function Editor({ document, fromId }: { document: SafetyDocument; fromId?: string }): ReactElement {
  const { doc, current } = document;
  const write = useSafetyWriter();
  const [opened] = useState(current);
  const source = document.revisions.find(({ id }) => id === fromId);
  const signedCount = countSignatures(document, current);
  const { noun } = KINDS[doc.kind];

  async function save(body: Body): Promise<void> {
    if (hasEnded(document)) throw new Error(`This ${noun} has ended and cannot be edited. Start a new one.`);
    await write((moment) => reviseDocument(current, body, moment));
    goBack(`/wells/${doc.wellId}/safety/${doc.id}`);
  }

  return (
    <DocumentEditor
      isNew={false}
      wellId={doc.wellId}
      body={(source ?? opened).body}
      submitLabel={signedCount > 0 ? 'Save and clear the signatures' : 'Save changes'}
      onSubmit={save}
    >
      {source && (
        <Card title={`The text that stands now, by ${current.writtenByName}`} stripe="info">
          <Text variant="strong">{current.body.topic}</Text>
          <DocumentText body={current.body} />
          <Text color="secondary">
            Saving replaces it with the form below. Copy over anything of it that should stay.
          </Text>
        </Card>
      )}
      {signedCount > 0 && (
        <Notice tone="warning" title="Saving a change clears the signatures">
          {`It makes revision ${current.number + 1}, which everyone signs again. Revision ${current.number} stays readable, with ${signedCount === 1 ? 'its signature' : `its ${signedCount} signatures`}.`}
          {doc.kind === 'permit' && ' The permit is not active until the approver signs off again.'}
        </Notice>
      )}
      {current.id !== opened.id && (
        <Notice tone="warning">
          {`${current.writtenByName} saved another edit while you were typing. Saving yours replaces it.`}
        </Notice>
      )}
    </DocumentEditor>
  );
}
