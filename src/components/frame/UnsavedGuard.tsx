import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { FormikContext } from 'formik';
import { type ReactElement, useContext, useState } from 'react';
import { ConfirmDialog, hasUnsavedInput } from '@/components/ui';
import { useUnloadWarning } from './useUnloadWarning';

/** Asks before the screen is left with unsaved input: that of the form around it, or `when`. */
export function UnsavedGuard({ when }: { when?: boolean }): ReactElement {
  const form = useContext(FormikContext);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const unsaved = when ?? hasUnsavedInput(form);

  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  useUnloadWarning(unsaved);

  function leave(): void {
    setLeaving(null);
    if (leaving) navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      visible={leaving !== null}
      title="Leave without saving?"
      kind="danger"
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={leave}
      onDismiss={() => setLeaving(null)}
    >
      What you entered here has not been saved.
    </ConfirmDialog>
  );
}
