import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatInstant } from '@domain/dates';
import { isReadyToSeal, type SafetyDocument } from '@domain/safety/document';
import { coversAll, findNewestSeal } from '@domain/safety/evidence';
import { formatFingerprint } from '@domain/safety/hashing';
import { listHistory } from '@domain/safety/history';
import { Button, Column, describeError, Notice, Row, SectionLabel, Text } from '@/components/ui';
import { useRecords } from '@/hooks/records';
import { shareEvidence, shareSheet } from '@/services/safety/exports';

/** What an auditor asks for: the seal, the two files, and who did what. */
export function RecordDetails({ document }: { document: SafetyDocument }): ReactElement {
  const docId = document.doc.id;
  const seal = findNewestSeal(useRecords('safetySeal', { group: docId }).data ?? []);
  const share = useMutation({
    mutationFn: (send: typeof shareSheet) => send(document),
  });
  const isSending = (send: typeof shareSheet): boolean => share.isPending && share.variables === send;

  return (
    <>
      {seal && coversAll(seal, document) ? (
        <Notice tone="good" icon="shield-check" title={`Sealed ${formatInstant(seal.sealedAt)}`}>
          Sealing key {formatFingerprint(seal.publicKey)}
        </Notice>
      ) : (
        <Notice icon="shield-outline" title={seal ? 'Changed since it was sealed' : 'Not sealed yet'}>
          {isReadyToSeal(document)
            ? 'The server seals it once this tablet has synced.'
            : 'The server seals a document when it is signed and finished.'}
          {seal && ` The evidence file shows it as it stood on ${formatInstant(seal.sealedAt)}.`}
        </Notice>
      )}
      <Row wrap gap="sm">
        <Button
          kind="slate"
          icon="file-pdf-box"
          label="Sign-in sheet (PDF)"
          busy={isSending(shareSheet)}
          onPress={() => share.mutate(shareSheet)}
        />
        <Button
          kind="tint"
          icon="file-certificate-outline"
          label="Evidence file"
          disabled={!seal}
          busy={isSending(shareEvidence)}
          onPress={() => share.mutate(shareEvidence)}
        />
      </Row>
      {share.isError && <Notice tone="critical">{describeError(share.error)}</Notice>}
      <Column gap="xs">
        <SectionLabel>History</SectionLabel>
        {listHistory(document).map(({ id, at, text }) => (
          <Text key={id} variant="caption">
            {formatInstant(at)} · {text}
          </Text>
        ))}
      </Column>
    </>
  );
}
