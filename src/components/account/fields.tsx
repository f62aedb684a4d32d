import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import * as yup from 'yup';
import { MIN_PASSWORD_LENGTH, parseServerUrl } from '@domain/protocol/auth';
import { TextField } from '@/components/ui';
import { getOwnServerUrl } from '@/services/device';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const serverRule = yup
  .string()
  .required("Enter your server's address.")
  .test(
    'url',
    'Enter an address such as https://rig.example.com.',
    (text) => !text || !!parseServerUrl(text),
  );

export function createRepeatRule(name: string, noun: string): yup.StringSchema<string> {
  return yup
    .string()
    .required(`Enter the ${noun} again.`)
    .oneOf([yup.ref(name)], `The two ${noun}s differ.`);
}

/** The base URL in a `server` field that has passed `serverRule`. */
export function readServerField(text: string): string {
  return parseServerUrl(text) ?? text;
}

/** A browser already knows its server, and is not asked. */
export function ServerField(): ReactElement | null {
  const { values } = useFormikContext<{ server: string }>();
  if (getOwnServerUrl() !== null) return null;
  const isPlain = parseServerUrl(values.server)?.startsWith('http:');
  return (
    <TextField
      name="server"
      label="Server address"
      placeholder="https://rig.example.com"
      hint={isPlain ? 'Not encrypted. Use http only for the demo, on a network that you trust.' : undefined}
      keyboardType="url"
      {...VERBATIM}
    />
  );
}

export function EmailField({ isOwn = true }: { isOwn?: boolean }): ReactElement {
  const autoComplete = isOwn ? 'username' : 'off';
  return (
    <TextField
      name="email"
      label="Email"
      keyboardType="email-address"
      autoComplete={autoComplete}
      {...VERBATIM}
    />
  );
}

interface SecretFieldProps {
  name: string;
  label: string;
}

export function PasswordField(props: SecretFieldProps): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <TextField
      secureTextEntry
      autoComplete="current-password"
      onSubmitEditing={submitForm}
      {...VERBATIM}
      {...props}
    />
  );
}

/** Holds `password` and `repeat`. */
export function NewPasswordFields({ label = 'Password' }: { label?: string }): ReactElement {
  const { submitForm } = useFormikContext();
  const secret = { secureTextEntry: true, autoComplete: 'new-password', ...VERBATIM } as const;
  const hint = `At least ${MIN_PASSWORD_LENGTH} characters; 15 or more is better. A few unrelated words work well.`;
  return (
    <>
      <TextField name="password" label={label} hint={hint} {...secret} />
      <TextField name="repeat" label="Repeat password" onSubmitEditing={submitForm} {...secret} />
    </>
  );
}
