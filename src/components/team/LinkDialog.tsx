import { useState, type ReactElement } from 'react';
import { formatInstant } from '@domain/dates';
import { buildLink, writeLinkMessage } from '@domain/protocol/auth';
import type { IssuedLink } from '@domain/protocol/team';
import { Button, Dialog, Input, Notice, Text } from '@/components/ui';
import { getServerUrl } from '@/services/api';
import { shareText } from '@/services/sharing';

export function LinkDialog({ link, onClose }: { link: IssuedLink; onClose: () => void }): ReactElement {
  const [url] = useState(() => link.url ?? buildLink(getServerUrl(), link.code));
  const [sharing, setSharing] = useState<'shared' | 'copied' | 'failed' | null>(null);

  function share(): void {
    shareText(writeLinkMessage(link, url).text).then(setSharing, () => setSharing('failed'));
  }

  const actions = (
    <>
      <Button kind="tint" label="Done" onPress={onClose} />
      <Button icon="share-variant-outline" label="Share link" onPress={share} />
    </>
  );
  return (
    <Dialog
      visible
      title={link.purpose === 'invite' ? 'Invite ready' : 'Reset link ready'}
      onDismiss={onClose}
      actions={actions}
    >
      {link.mail === 'sent' && <Notice tone="good">{`Mailed to ${link.email}.`}</Notice>}
      {link.mail === 'failed' && (
        <Notice tone="warning">The mail server did not take it. Share the link yourself.</Notice>
      )}
      <Text>
        {`This link is for ${link.email} only. It works once, until ${formatInstant(link.expiresAt)}, and is not shown again.`}
      </Text>
      <Input label="Link" value={url} readOnly selectTextOnFocus />
      {sharing === 'copied' && <Notice tone="good">Copied. Paste it into a message.</Notice>}
      {sharing === 'failed' && (
        <Notice tone="warning">It could not be shared. Select the link and copy it.</Notice>
      )}
    </Dialog>
  );
}
