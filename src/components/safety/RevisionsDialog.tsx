import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { formatInstant } from '@domain/dates';
import { listSigners, type SafetyDocument } from '@domain/safety/document';
import { listUnapplied } from '@domain/safety/lineage';
import { Button, Chips, Dialog, Divider, Notice, Text } from '@/components/ui';
import { useMayChange } from '@/hooks/safety';
import { DocumentText } from './DocumentText';
import { SignatureDetails } from './SignatureDetails';

interface RevisionsDialogProps {
  document: SafetyDocument;
  /** The revision to open on, if not the newest. */
  firstId?: string;
  onClose: () => void;
}

/** Texts that were replaced or not applied, each with the signatures that were given for it. */
export function RevisionsDialog({ document, firstId, onClose }: RevisionsDialogProps): ReactElement | null {
  const mayChange = useMayChange(document);
  const earlier = document.revisions.slice(1);
  const [shownId, setShownId] = useState(firstId);
  const shown = earlier.find(({ id }) => id === shownId) ?? earlier[0];
  if (!shown) return null;

  const signatures = listSigners(document, shown).flatMap(({ signature }) => signature ?? []);
  const unapplied = listUnapplied(document.revisions);
  const options = earlier.map((revision) => ({
    value: revision.id,
    label: `Revision ${revision.number} · ${revision.writtenByName}${unapplied.includes(revision) ? ' · not applied' : ''}`,
  }));
  const applyAgain = (): void => {
    onClose();
    router.push(`/wells/${shown.wellId}/safety/edit?docId=${shown.docId}&from=${shown.id}`);
  };
  const actions = (
    <>
      <Button kind="tint" label="Close" onPress={onClose} />
      {mayChange && unapplied.includes(shown) && <Button label="Apply again" onPress={applyAgain} />}
    </>
  );
  return (
    <Dialog wide visible title="Earlier revisions" onDismiss={onClose} actions={actions}>
      <Chips label="Revision" options={options} value={shown.id} onChange={setShownId} />
      {unapplied.includes(shown) && (
        <Notice tone="warning">
          This edit was not applied, because the document had been changed on another tablet.
        </Notice>
      )}
      <Text variant="heading">{shown.body.topic}</Text>
      <DocumentText body={shown.body} />
      <Text variant="caption">
        Written {formatInstant(shown.writtenAt)} · SHA-256 {shown.bodyHash.slice(0, 16)}…
      </Text>
      <Divider />
      {signatures.length === 0 && <Text color="secondary">Nobody signed these words.</Text>}
      {signatures.map((signature) => (
        <SignatureDetails key={signature.id} signature={signature} />
      ))}
    </Dialog>
  );
}
