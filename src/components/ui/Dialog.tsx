import { FormikContext } from 'formik';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { makeStyles, radius, space } from '@/theme';
import { Actions } from './Actions';
import { Button, type ButtonKind } from './Button';
import { describeError } from './describeError';
import { Notice } from './Notice';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  children?: ReactNode;
  /** Buttons, kept in view under the scrolling content. */
  actions?: ReactNode;
  wide?: boolean;
}

/**
 * Opens over the body of the `Screen` that it is rendered in. That body starts under the alert banner and
 * ends above the keyboard, so a dialog hides neither. A tap outside does not close it: gloves stray, and
 * typed input would be lost.
 */
export function Dialog({
  visible,
  title,
  onDismiss,
  children,
  actions,
  wide,
}: DialogProps): ReactElement | null {
  const styles = useStyles();
  // A portal renders elsewhere in the tree, where the form around the dialog would be out of reach.
  const form = useContext(FormikContext);
  if (!visible) return null;

  return (
    <Portal>
      <FormikContext value={form}>
        <Modal
          visible
          dismissable={false}
          dismissableBackButton
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Behind the dialog"
          style={styles.area}
          contentContainerStyle={[styles.surface, wide && styles.wide]}
        >
          <View role="dialog" aria-label={title} style={styles.dialog}>
            <Text variant="title" role="heading" style={styles.title}>
              {title}
            </Text>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {typeof children === 'string' ? <Text>{children}</Text> : children}
            </ScrollView>
            <View style={styles.actions}>
              <Actions>{actions ?? <Button kind="tint" label="Close" onPress={onDismiss} />}</Actions>
            </View>
          </View>
        </Modal>
      </FormikContext>
    </Portal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  kind?: ButtonKind;
  /** The dialog is busy until this settles, and shows what it throws. The caller closes the dialog. */
  onConfirm: () => unknown;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement | null {
  return props.visible ? <OpenConfirmDialog {...props} /> : null;
}

function OpenConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { confirmLabel, cancelLabel = 'Cancel', kind, onConfirm, children, ...dialog } = props;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function confirm(): Promise<void> {
    setBusy(true);
    setFailure(null);
    try {
      await onConfirm();
    } catch (error) {
      setFailure(describeError(error));
    }
    setBusy(false);
  }

  const actions = (
    <>
      <Button large kind="tint" label={cancelLabel} onPress={dialog.onDismiss} />
      <Button large kind={kind} label={confirmLabel} busy={busy} onPress={confirm} />
    </>
  );
  return (
    <Dialog {...dialog} actions={actions}>
      {typeof children === 'string' ? <Text>{children}</Text> : children}
      {failure !== null && <Notice tone="critical">{failure}</Notice>}
    </Dialog>
  );
}

const useStyles = makeStyles((colors) => ({
  area: { marginTop: 0, marginBottom: 0, padding: space.md, alignItems: 'center' },
  surface: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '100%',
    borderRadius: radius.hero,
    backgroundColor: colors.card,
  },
  wide: { maxWidth: 820 },
  dialog: { flexShrink: 1, paddingVertical: 20, gap: space.md },
  title: { flexShrink: 0, paddingHorizontal: 20 },
  content: { paddingHorizontal: 20, paddingVertical: 2, gap: space.md },
  actions: { paddingHorizontal: 20 },
}));
