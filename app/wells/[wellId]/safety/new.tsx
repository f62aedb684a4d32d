import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { startDocument } from '@domain/safety/actions';
import { type Body, DOC_KINDS } from '@domain/safety/body';
import { blankBody, listApprovers } from '@domain/safety/draft';
import { DocumentEditor } from '@/components/safety/DocumentEditor';
import { useRecords } from '@/hooks/records';
import { useSafetyWriter } from '@/hooks/safety';
import { useSession } from '@/hooks/session';
import { createId } from '@/services/ids';

export default function NewDocumentScreen(): ReactElement | null {
  const params = useLocalSearchParams<{ wellId: string; kind?: string }>();
  const { wellId } = params;
  const kind = DOC_KINDS.find((known) => known === params.kind) ?? 'meeting';
  const { displayName } = useSession().member;
  const write = useSafetyWriter();
  const members = useRecords('member');
  const [openedAt] = useState(Date.now);
  if (members.isPending) return null;

  const [onlyApprover, ...others] = listApprovers(members.data ?? []);
  const approver = kind === 'permit' &&
    others.length === 0 &&
    onlyApprover && { approverId: onlyApprover.id };
  const blank = { ...blankBody(kind, displayName, openedAt), ...approver };

  async function start(body: Body): Promise<void> {
    const id = createId();
    await write((moment) => startDocument({ id, wellId }, body, [], moment));
    router.replace(`/wells/${wellId}/safety/${id}`);
  }

  const submitLabel = kind === 'permit' ? 'Send for sign-off' : 'Continue to signing';
  return <DocumentEditor isNew wellId={wellId} body={blank} submitLabel={submitLabel} onSubmit={start} />;
}
