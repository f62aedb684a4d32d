import { Redirect, Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ErrorState, LoadingState } from '@/components/ui';
import { useOrganizationWatcher, useSessionRunner, useSessionState } from '@/hooks/session';
import { abandonSession, restoreSession } from '@/services/auth';
import { makeStyles, touch } from '@/theme';

const OPEN_ROUTES = ['sign-in', 'setup', 'invite'];

/** Mounts its children, the app's navigator among them, only while a member is signed in, and afresh for each. */
export function SessionGate({ children }: { children: ReactNode }): ReactElement {
  useSessionRunner();
  const state = useSessionState();
  const styles = useStyles();

  if (state.status === 'signedOut') return <SignedOut />;
  if (state.status === 'signedIn') {
    const { memberId, role } = state.session.actor;
    return <SignedIn key={`${memberId} ${role}`}>{children}</SignedIn>;
  }
  return (
    <View role="main" style={styles.page}>
      {state.status === 'opening' ? (
        <LoadingState step="Opening your data" />
      ) : (
        <>
          <ErrorState title="Your data cannot be opened" error={state.message} onRetry={restoreSession} />
          <Button kind="plain" label="Use another account" onPress={abandonSession} style={styles.other} />
        </>
      )}
    </View>
  );
}

function SignedOut(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        OPEN_ROUTES.includes(route.name) ? children : <Redirect href="/sign-in" />
      }
    />
  );
}

function SignedIn({ children }: { children: ReactNode }): ReactNode {
  useOrganizationWatcher();
  return children;
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  other: { alignSelf: 'center', marginBottom: touch.normal },
}));
