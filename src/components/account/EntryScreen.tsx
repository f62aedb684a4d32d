import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/frame';
import { FrameContext } from '@/components/frame/FrameContext';
import { StatusPill } from '@/components/sync/SyncDot';
import { Column } from '@/components/ui';
import { useServerStatus } from '@/hooks/entry';
import { space } from '@/theme';

interface EntryScreenProps {
  children: ReactNode;
  /** The sign-in screen, from which the others are reached. */
  isFirst?: boolean;
}

/** The frame of the screens before sign-in, whose header says whether the server answers. */
export function EntryScreen({ children, isFirst = false }: EntryScreenProps): ReactElement {
  const { data, isError } = useServerStatus();
  const status = (isError || data) && <StatusPill phase={isError ? 'offline' : 'online'} />;
  return (
    <FrameContext value={{ banner: null, status, alarmed: false, signedIn: false }}>
      <Screen title="DrillOps" back={isFirst ? false : '/sign-in'}>
        <Column style={styles.column}>{children}</Column>
      </Screen>
    </FrameContext>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 480, alignSelf: 'center', paddingVertical: space.xl },
});
