import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { SessionEndNotice } from '@/components/account/SessionEndNotice';
import { SessionGate } from '@/components/account/SessionGate';
import { AlertBanner } from '@/components/alerts/AlertBanner';
import { TakeoverNotice } from '@/components/choke/Control';
import { AppearanceProvider } from '@/components/frame/Appearance';
import { FrameContext } from '@/components/frame/FrameContext';
import { LimitChangeNotice } from '@/components/plan/LimitChangeNotice';
import { PassTheTabletGate } from '@/components/safety/PassTheTabletGate';
import { SyncDot } from '@/components/sync/SyncDot';
import { ErrorState } from '@/components/ui';
import { useAlarm } from '@/hooks/alarm';
import { useChokeLink } from '@/hooks/choke';
import { useSocket } from '@/hooks/socket';
import { useSyncRunner } from '@/hooks/sync';
import { reportCaughtError, startCrashReports } from '@/services/crashReports';
import { prepareOfflineStart } from '@/services/offlineStart';
import { store } from '@/store';
import { DAY } from '@/theme';

const BANNERS = (
  <>
    <AlertBanner />
    <LimitChangeNotice />
    <TakeoverNotice />
    <SessionEndNotice isBanner />
  </>
);

// Not in an effect: those never run when the first render fails, and Crashlytics would start without redaction.
void startCrashReports();

/** An online-only call fails at once when there is no link, and its screen offers the retry. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export default function RootLayout(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => void prepareOfflineStart(), []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <AppearanceProvider>
            <SessionGate>
              <SignedInApp />
            </SessionGate>
          </AppearanceProvider>
        </QueryClientProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void reportCaughtError(error), [error]);
  return (
    <View style={styles.failure}>
      <ErrorState title="DrillOps has stopped, and is not showing alerts" error={error} onRetry={retry} />
    </View>
  );
}

function SignedInApp(): ReactElement {
  useSyncRunner();
  useSocket();
  useChokeLink();
  const alarmed = useAlarm();
  const frame = useMemo(() => ({ banner: BANNERS, status: <SyncDot />, alarmed, signedIn: true }), [alarmed]);

  return (
    <FrameContext value={frame}>
      <PassTheTabletGate>
        <Stack screenOptions={{ headerShown: false }} />
      </PassTheTabletGate>
    </FrameContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  failure: { flex: 1, backgroundColor: DAY.colors.page },
});
