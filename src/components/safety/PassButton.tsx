import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PinDialog } from '@/components/account/AccountDialogs';
import { Button, describeError, Notice } from '@/components/ui';
import { usePassedTablet } from '@/hooks/safety';
import { useSession } from '@/hooks/session';

/** Locks the tablet on this document, after asking for a PIN if the holder has none here yet. */
export function PassButton({ docId }: { docId: string }): ReactElement {
  const { hasPin } = useSession();
  const { passOn } = usePassedTablet();
  const [isSettingPin, setSettingPin] = useState(false);
  const { mutate: pass, error } = useMutation({ mutationFn: () => passOn(docId) });

  useEffect(() => {
    if (isSettingPin && hasPin) pass();
  }, [isSettingPin, hasPin, pass]);

  return (
    <>
      <Button
        large
        kind="slate"
        icon="hand-extended-outline"
        label="Pass the tablet"
        onPress={() => (hasPin ? pass() : setSettingPin(true))}
        style={styles.button}
      />
      {error && <Notice tone="critical">{describeError(error)}</Notice>}
      {isSettingPin && !hasPin && <PinDialog onClose={() => setSettingPin(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
