import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { draftWell, readWellDraft, type WellSetup } from '@domain/drafts/wells';
import { ReadOnlyNotice } from '@/components/account/ReadOnlyNotice';
import { Restricted } from '@/components/account/Restricted';
import { DraftForm } from '@/components/drafts/DraftForm';
import { Screen, UnsavedGuard } from '@/components/frame';
import { SubmitButton } from '@/components/ui';
import { WellFields } from '@/components/wells/WellFields';
import { useRecordWriter } from '@/hooks/records';
import { saveWellSetup } from '@/services/costs/ledger';
import { createId } from '@/services/ids';

export default function NewWellScreen(): ReactElement {
  const records = useRecordWriter();
  const [draft] = useState(() =>
    draftWell(createId(), Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone),
  );

  async function save(setup: WellSetup): Promise<void> {
    await saveWellSetup(records, null, setup);
    router.replace(`/wells/${setup.well.id}/live`);
  }

  return (
    <Restricted permission="editWells">
      <DraftForm initialValues={draft} read={readWellDraft} onSave={save}>
        <Screen narrow title="New well" footer={<SubmitButton label="Save well" />}>
          <ReadOnlyNotice />
          <WellFields />
          <UnsavedGuard />
        </Screen>
      </DraftForm>
    </Restricted>
  );
}
