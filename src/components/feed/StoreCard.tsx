import type { ReactElement } from 'react';
import { feedSchemas, type FeedView } from '@domain/protocol/feeds';
import { UnsavedGuard } from '@/components/frame';
import { Badge, Button, Card, Form, SubmitButton, Text, TextField } from '@/components/ui';
import { openStore, type OpenStore } from '@/hooks/feedSetup';

interface StoreCardProps {
  wellId: string;
  saved: FeedView | null;
  store: OpenStore | null;
  onChange: (store: OpenStore | null) => void;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function StoreCard({ wellId, saved, store, onChange }: StoreCardProps): ReactElement {
  const initialValues = { url: saved?.url ?? '', username: saved?.username ?? '', password: '' };

  async function test({ url, username, password }: typeof initialValues): Promise<void> {
    const login = { url: url.trim(), username: username.trim() };
    const keepsPassword = password === '' && login.url === saved?.url && login.username === saved.username;
    onChange(await openStore(wellId, keepsPassword ? login : { ...login, password }));
  }

  return (
    <Form initialValues={initialValues} validationSchema={feedSchemas.loginForm} onSubmit={test}>
      {({ dirty, submitForm }) => (
        <Card title="1. Store" aside={store && <Badge tone="good" label="Reached" />}>
          {store ? (
            <>
              <Text variant="strong">
                {[store.name, `WITSML ${store.version}`].filter(Boolean).join(' · ')}
              </Text>
              <Text color="secondary">{store.login.url}</Text>
              <Button kind="tint" label="Change store or login" onPress={() => onChange(null)} />
            </>
          ) : (
            <>
              <TextField
                name="url"
                label="Store address"
                placeholder="https://store.example/witsml/store"
                keyboardType="url"
                {...VERBATIM}
              />
              <TextField name="username" label="User" autoComplete="off" {...VERBATIM} />
              <TextField
                name="password"
                label="Password"
                hint={
                  saved
                    ? 'Leave empty to keep the saved one.'
                    : 'Kept encrypted on the server, never on a tablet.'
                }
                secureTextEntry
                autoComplete="new-password"
                onSubmitEditing={submitForm}
                {...VERBATIM}
              />
              <SubmitButton label="Test connection" icon="lan-connect" />
            </>
          )}
          <UnsavedGuard when={dirty || store !== null} />
        </Card>
      )}
    </Form>
  );
}
