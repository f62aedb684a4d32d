import { useFormikContext } from 'formik';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { readWellDraft, toWellDraft, type WellSetup } from '@domain/drafts/wells';
import type { Well } from '@domain/records/wells';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Restricted } from '@/components/account/Restricted';
import { DraftForm } from '@/components/drafts/DraftForm';
import { goBack, Screen, UnsavedGuard } from '@/components/frame';
import { Button, ConfirmDialog, SubmitButton } from '@/components/ui';
import { RecordMissing } from '@/components/wells/RecordMissing';
import { WellFields } from '@/components/wells/WellFields';
import { useLedger, useOpened } from '@/hooks/costs';
import { useRecordWriter } from '@/hooks/records';
import { useCan } from '@/hooks/session';
import { saveWellSetup } from '@/services/costs/ledger';

export default function EditWellScreen(): ReactElement {
  const { wellId } = useLocalSearchParams<{ wellId: string }>();
  const query = useLedger(wellId);
  const canArchive = useCan('archiveWells');
  const opened = useOpened(query);

  return (
    <Restricted permission={opened?.well.status === 'archived' ? 'archiveWells' : 'editWells'}>
      {opened ? (
        <EditForm opened={opened} canArchive={canArchive && opened.well.status !== 'archived'} />
      ) : (
        <Screen title="Edit well">
          <RecordMissing query={query} noun="well" />
        </Screen>
      )}
    </Restricted>
  );
}

function EditForm({ opened, canArchive }: { opened: WellSetup; canArchive: boolean }): ReactElement {
  const records = useRecordWriter();
  const home = `/wells/${opened.well.id}/live` as const;
  return (
    <DraftForm
      initialValues={toWellDraft(opened)}
      read={readWellDraft}
      onSave={(edited) => saveWellSetup(records, opened, edited).then(() => goBack(home))}
    >
      <Screen
        narrow
        title="Edit well"
        subtitle={opened.well.name}
        back={home}
        footer={<SubmitButton label="Save well" />}
      >
        <ReadOnlyNotice />
        <WellFields />
        {canArchive && <ArchiveButton well={opened.well} />}
        <UnsavedGuard />
      </Screen>
    </DraftForm>
  );
}

function ArchiveButton({ well }: { well: Well }): ReactElement {
  const { save } = useRecordWriter();
  const { dirty } = useFormikContext();
  const [isAsking, setAsking] = useState(false);

  async function archive(): Promise<void> {
    await save('well', { ...well, status: 'archived' });
    router.dismissTo('/');
  }

  return (
    <>
      <Button
        kind="tint"
        icon="archive-outline"
        label={dirty ? 'Save before archiving' : 'Archive well'}
        disabled={dirty}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        title={`Archive ${well.name}?`}
        kind="danger"
        confirmLabel="Archive"
        onConfirm={archive}
        onDismiss={() => setAsking(false)}
      >
        Its live data and alerts stop, and it moves to the Archived list. Its records are kept, and an admin
        can bring it back by changing its status.
      </ConfirmDialog>
    </>
  );
}
