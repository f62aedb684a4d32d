import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { concludeDocument } from '@domain/safety/actions';
import { KINDS } from '@domain/safety/body';
import type { SafetyDocument } from '@domain/safety/document';
import { Screen } from '@/components/frame';
import { DocumentLoader } from '@/components/safety/DocumentLoader';
import { ReasonDialog } from '@/components/safety/ReasonDialog';
import { RecordDetails } from '@/components/safety/RecordDetails';
import { SigningDesk } from '@/components/safety/SigningDesk';
import { Dialog } from '@/components/ui';
import { useRecord } from '@/hooks/records';
import { useMayChange, usePassedTablet, useSafetyWriter } from '@/hooks/safety';

export default function DocumentScreen(): ReactElement | null {
  const { wellId, docId } = useLocalSearchParams<{ wellId: string; docId: string }>();
  // While the tablet is passed round, the gate shows the document and this screen is hidden.
  if (usePassedTablet().query.data) return null;
  return (
    <DocumentLoader wellId={wellId} docId={docId}>
      {(document) => <DocumentView document={document} />}
    </DocumentLoader>
  );
}

function DocumentView({ document }: { document: SafetyDocument }): ReactElement {
  const { doc, current } = document;
  const { title, noun } = KINDS[doc.kind];
  const well = useRecord('well', doc.wellId).data;
  const write = useSafetyWriter();
  const mayChange = useMayChange(document);
  const [dialog, setDialog] = useState<'record' | 'void' | null>(null);
  const close = (): void => setDialog(null);

  return (
    <Screen
      title={title}
      subtitle={`${well?.name ?? ''} · revision ${current.number}`}
      back={`/wells/${doc.wellId}/safety`}
      hideSettings
      scroll={false}
      padded={false}
      actions={[
        mayChange && {
          icon: 'pencil-outline',
          label: doc.kind === 'permit' ? 'Edit or extend' : 'Edit text',
          onPress: () => router.push(`/wells/${doc.wellId}/safety/edit?docId=${doc.id}`),
        },
        { icon: 'export-variant', label: 'Print or export', onPress: () => setDialog('record') },
        mayChange && { icon: 'file-cancel-outline', label: `Void ${noun}`, onPress: () => setDialog('void') },
      ]}
    >
      <SigningDesk document={document} />
      <Dialog wide visible={dialog === 'record'} title="Print or export" onDismiss={close}>
        <RecordDetails document={document} />
      </Dialog>
      {dialog === 'void' && (
        <ReasonDialog
          title={`Void this ${noun}?`}
          confirmLabel="Void"
          onConfirm={(reason) => write((moment) => concludeDocument(document, 'voided', reason, moment))}
          onClose={close}
        >
          It stays in the list with its signatures, marked void. This cannot be undone.
        </ReasonDialog>
      )}
    </Screen>
  );
}
