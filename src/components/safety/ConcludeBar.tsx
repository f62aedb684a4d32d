import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { concludeDocument } from '@domain/safety/actions';
import { KINDS } from '@domain/safety/body';
import { explainBlockedSave, type SafetyDocument } from '@domain/safety/document';
import { Button, Column, describeError, Text } from '@/components/ui';
import { useSafetyWriter } from '@/hooks/safety';
import { ReasonDialog } from './ReasonDialog';

/** The step that finishes a document: Save for a meeting or JSA, close-out for a permit. */
export function ConcludeBar({ document }: { document: SafetyDocument }): ReactElement | null {
  if (document.doc.kind === 'permit') return <CloseOut document={document} />;
  return document.progress === 'saved' ? null : <Save document={document} />;
}

function Save({ document }: { document: SafetyDocument }): ReactElement {
  const write = useSafetyWriter();
  const save = useMutation({
    mutationFn: () => write((moment) => concludeDocument(document, 'saved', '', moment)),
  });
  const blocked = explainBlockedSave(document.signers);
  return (
    <Column gap="sm">
      <Button
        large
        label={`Save ${KINDS[document.doc.kind].noun}`}
        disabled={blocked !== null}
        busy={save.isPending}
        onPress={save.mutate}
      />
      <Text
        variant="caption"
        align="center"
        color={save.isError ? 'criticalText' : 'secondary'}
        aria-live="polite"
      >
        {save.isError ? describeError(save.error) : (blocked ?? 'Everyone has signed.')}
      </Text>
    </Column>
  );
}

function CloseOut({ document }: { document: SafetyDocument }): ReactElement {
  const write = useSafetyWriter();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button large kind="slate" icon="check-all" label="Close out permit" onPress={() => setAsking(true)} />
      {isAsking && (
        <ReasonDialog
          title="Close out this permit?"
          fieldLabel="How the work and the site were left"
          confirmLabel="Close out"
          kind="orange"
          onConfirm={(note) => write((moment) => concludeDocument(document, 'closedOut', note, moment))}
          onClose={() => setAsking(false)}
        >
          The permit ends now and cannot be opened again.
        </ReasonDialog>
      )}
    </>
  );
}
