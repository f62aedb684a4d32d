import { type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import * as yup from 'yup';
import { PIN_TRIES, pinSchema } from '@domain/pin';
import { KINDS } from '@domain/safety/body';
import { listUnsigned } from '@domain/safety/document';
import { PinField } from '@/components/account/PinField';
import { Screen } from '@/components/frame';
import { FrameContext } from '@/components/frame/FrameContext';
import { Button, Dialog, Form, Notice, SubmitButton, Text, Touchable } from '@/components/ui';
import { useSafetyDocument } from '@/hooks/safety';
import { useSession } from '@/hooks/session';
import { confirmPin } from '@/services/auth';
import { SigningDesk } from './SigningDesk';

const UNLOCK_RULES = yup.object({ pin: pinSchema });
/** Keeps a browser's keyboard out, as the cover keeps fingers out. */
const INERT = { inert: true, 'aria-hidden': true };

interface PassedTabletProps {
  docId: string;
  onUnlocked: () => Promise<void>;
}

export function PassedTablet({ docId, onUnlocked }: PassedTabletProps): ReactElement {
  const frame = useContext(FrameContext);
  const { actor, member } = useSession();
  const holder = member.displayName;
  const { data: document } = useSafetyDocument(docId);
  const [isUnlocking, setUnlocking] = useState(false);
  const askForPin = (): void => setUnlocking(true);

  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => listener.remove();
  }, []);

  async function unlock({ pin }: { pin: string }): Promise<void> {
    await confirmPin(pin);
    await onUnlocked();
  }

  // A critical alert still shows and sounds, but whoever has the tablet cannot answer it as the holder.
  const lockedFrame = {
    ...frame,
    banner: frame.alarmed && (
      <Covered label="Critical alert. Unlock the tablet to answer it" onPress={askForPin}>
        {frame.banner}
      </Covered>
    ),
    status: (
      <Covered label="Unlock the tablet to see the sync status" onPress={askForPin}>
        {frame.status}
      </Covered>
    ),
  };
  const unsigned = document ? listUnsigned(document.signers) : null;
  const isComplete = unsigned?.every(({ personId }) => personId === actor.memberId) ?? false;
  const handBack = (
    <Notice
      tone={isComplete ? 'good' : 'info'}
      icon={isComplete ? 'check-all' : 'lock-outline'}
      title={
        isComplete ? `Everyone ${unsigned?.length ? 'else ' : ''}has signed` : 'Nobody else can sign here'
      }
      action={{
        label: 'Unlock with PIN',
        icon: 'lock-open-outline',
        kind: 'orange',
        large: true,
        onPress: askForPin,
      }}
    >
      {`Hand the tablet back to ${holder}.`}
    </Notice>
  );

  return (
    <FrameContext value={lockedFrame}>
      <Screen
        title={document ? KINDS[document.doc.kind].title : 'Signing'}
        subtitle={`Passed round by ${holder}`}
        back={false}
        hideSettings
        actions={[{ icon: 'lock-outline', label: 'Unlock', onPress: askForPin }]}
        scroll={false}
        padded={false}
      >
        {document ? <SigningDesk document={document} handBack={handBack} /> : document === null && handBack}
        {isUnlocking && (
          <Form initialValues={{ pin: '' }} validationSchema={UNLOCK_RULES} onSubmit={unlock}>
            <Dialog
              visible
              title="Unlock the tablet"
              onDismiss={() => setUnlocking(false)}
              actions={<Button kind="tint" label="Back to signing" onPress={() => setUnlocking(false)} />}
            >
              <Text color="secondary">
                {`Only ${holder} can unlock it. ${PIN_TRIES} wrong PINs sign them out; the signatures are kept.`}
              </Text>
              <PinField autoFocus />
              <SubmitButton large label="Take the tablet back" />
            </Dialog>
          </Form>
        )}
      </Screen>
    </FrameContext>
  );
}

function Covered({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <View {...INERT} style={styles.covered}>
        {children}
      </View>
      <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ covered: { pointerEvents: 'none' } });
