import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { TextField } from '@/components/ui';

interface PinFieldProps {
  name?: string;
  label?: string;
  hint?: string;
  autoFocus?: boolean;
}

export function PinField({ name = 'pin', label = 'PIN', ...rest }: PinFieldProps): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <TextField
      name={name}
      label={label}
      secureTextEntry
      keyboardType="number-pad"
      autoComplete="off"
      onSubmitEditing={submitForm}
      {...rest}
    />
  );
}
