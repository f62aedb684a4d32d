import {
  Formik,
  type FormikConfig,
  type FormikHelpers,
  type FormikState,
  type FormikValues,
  useFormikContext,
} from 'formik';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { ActionsContext } from '../Actions';
import { Button, type ButtonProps } from '../Button';
import { describeError } from '../describeError';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** How the latest submit ended. Kept in Formik's `status`. */
interface Outcome {
  savedAt?: number;
  savedValues?: unknown;
  failure?: string;
}

interface FormProps<Values> extends Omit<FormikConfig<Values>, 'onSubmit'> {
  /** What it throws is shown above the submit button. Return false if nothing was saved for another reason. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => unknown;
}

/** Formik, with a failed save shown and a good one confirmed. */
export function Form<Values extends FormikValues>({
  onSubmit,
  children,
  ...config
}: FormProps<Values>): ReactElement {
  async function submit(values: Values, helpers: FormikHelpers<Values>): Promise<void> {
    helpers.setStatus(undefined);
    try {
      if ((await onSubmit(values, helpers)) === false) return;
      helpers.setStatus({ savedAt: Date.now(), savedValues: values } satisfies Outcome);
    } catch (error) {
      helpers.setStatus({ failure: describeError(error) } satisfies Outcome);
    }
  }
  // Formik throws when it is given more than one child.
  return (
    <Formik {...config} onSubmit={submit}>
      {typeof children === 'function' ? children : <>{children}</>}
    </Formik>
  );
}

export function hasUnsavedInput(form: FormikState<unknown> & { dirty: boolean }): boolean {
  const outcome: Outcome | undefined = form.status;
  return form.dirty && !form.isSubmitting && outcome?.savedValues !== form.values;
}

export function SubmitButton({
  style,
  ...button
}: Omit<ButtonProps, 'onPress' | 'busy' | 'savedAt'>): ReactElement {
  const { submitForm, isSubmitting, submitCount, isValid, status } = useFormikContext();
  const outcome: Outcome | undefined = status;
  const isInRow = useContext(ActionsContext);

  const submit = <Button onPress={submitForm} busy={isSubmitting} savedAt={outcome?.savedAt} {...button} />;
  const failure = outcome?.failure !== undefined && <Notice tone="critical">{outcome.failure}</Notice>;
  const reminder = submitCount > 0 && !isValid && (
    <Text variant="caption" color="criticalText" align={isInRow ? 'right' : 'center'} aria-live="polite">
      Check the marked fields.
    </Text>
  );
  if (isInRow) {
    return (
      <>
        {submit}
        {(failure || reminder) && <View style={styles.line}>{failure || reminder}</View>}
      </>
    );
  }
  return (
    <View style={[styles.submit, style]}>
      {failure}
      {submit}
      {reminder}
    </View>
  );
}

interface FormDialogProps {
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short form's dialog, inside its `Form`. Its buttons stay in view above the keyboard. */
export function FormDialog({ title, submitLabel, onClose, children }: FormDialogProps): ReactElement {
  const actions = (
    <>
      <Button large kind="tint" label="Cancel" onPress={onClose} />
      <SubmitButton large label={submitLabel} />
    </>
  );
  return (
    <Dialog visible title={title} onDismiss={onClose} actions={actions}>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ submit: { gap: space.sm, maxWidth: '100%' }, line: { width: '100%' } });
