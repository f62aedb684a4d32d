import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { can } from '@domain/permissions';
import { DOC_KINDS, KINDS } from '@domain/safety/body';
import { Button, Row } from '@/components/ui';
import { useReadOnly, useSession } from '@/hooks/session';
import { KIND_ICONS } from './ListRow';

/** What this member can start on a well. */
export function SafetyActions({ wellId }: { wellId: string }): ReactElement | null {
  const { role } = useSession().actor;
  const isReadOnly = useReadOnly();
  const kinds = DOC_KINDS.filter((kind) => can(role, KINDS[kind].writtenBy));
  if (kinds.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {kinds.map((kind) => (
        <Button
          key={kind}
          kind={kind === 'meeting' ? 'orange' : 'tint'}
          icon={KIND_ICONS[kind]}
          label={`New ${KINDS[kind].noun}`}
          disabled={isReadOnly}
          onPress={() => router.push(`/wells/${wellId}/safety/new?kind=${kind}`)}
          style={styles.button}
        />
      ))}
      {can(role, 'reportIncidents') && (
        <Button
          kind="tint"
          icon={KIND_ICONS.incident}
          label="Report incident"
          disabled={isReadOnly}
          onPress={() => router.push(`/wells/${wellId}/incident/new`)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: 172, paddingHorizontal: 8 } });
