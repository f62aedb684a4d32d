import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/ui';
import { usePassedTablet } from '@/hooks/safety';
import { useSession } from '@/hooks/session';
import { PassedTablet } from './PassedTablet';

/**
 * While the tablet is passed round, shows one document in place of the whole navigator. A link, the back
 * button or a restart then changes only what is hidden.
 */
export function PassTheTabletGate({ children }: { children: ReactNode }): ReactElement {
  const { hasPin } = useSession();
  const { query, passOn } = usePassedTablet();
  const passedDocId = query.data ?? null;

  // Too many wrong tries sign the holder out and forget the PIN. Their password has then ended the lock.
  const isSpent = passedDocId !== null && !hasPin;
  useEffect(() => {
    if (isSpent) void passOn(null);
  }, [isSpent, passOn]);

  const isOpen = query.isSuccess && (passedDocId === null || isSpent);
  return (
    <>
      <View style={isOpen ? styles.shown : styles.hidden}>{children}</View>
      {query.isError && <ErrorState error={query.error} onRetry={() => void query.refetch()} />}
      {!isOpen && passedDocId !== null && (
        <PassedTablet docId={passedDocId} onUnlocked={() => passOn(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
