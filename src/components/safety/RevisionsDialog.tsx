import { type ReactElement, useState } from 'react';
import { formatInstant } from '@domain/dates';
import { listSigners, type SafetyDocument } from '@domain/safety/document';
import { Chips, Dialog, Divider, Notice, Text } from '@/components/ui';
import { DocumentText } from './DocumentText';
import { SignatureDetails } from './SignatureDetails';

/** Replaced texts, each with the signatures that were given for it. */
export function RevisionsDialog({
  document,
  onClose,
}: {
  document: SafetyDocument;
  onClose: () => void;
}): ReactElement | null {
  const earlier = document.revisions.slice(1);
  const [shownId, setShownId] = useState<string | null>(null);
  const shown = earlier.find(({ id }) => id === shownId) ?? earlier[0];
  if (!shown) return null;

  const signatures = listSigners(document, shown).flatMap(({ signature }) => signature ?? []);
  const winner = document.revisions.find(({ number }) => number === shown.number);
  const options = earlier.map(({ id, number, writtenByName }) => ({
    value: id,
    label: `Revision ${number} · ${writtenByName}`,
  }));
  return (
    <Dialog wide visible title="Earlier revisions" onDismiss={onClose}>
      <Chips label="Revision" options={options} value={shown.id} onChange={setShownId} />
      {winner && winner.id !== shown.id && (
        <Notice tone="warning">
          {winner.writtenByName} edited the same revision on another tablet, and that edit reached the server
          first.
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
