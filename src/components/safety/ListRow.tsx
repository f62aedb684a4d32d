import { type Href, router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate, formatInstant } from '@domain/dates';
import { type Incident, INCIDENT_SEVERITY_LABELS, INCIDENT_TYPE_LABELS } from '@domain/records/incidents';
import { type DocKind, KINDS } from '@domain/safety/body';
import { type DocSummary, stageAt } from '@domain/safety/summary';
import { Badge, Card, Column, Icon, type IconName, Row, Text, useLayout } from '@/components/ui';
import { space } from '@/theme';
import { StageBadge } from './StageBadge';

export const KIND_ICONS: Record<DocKind | 'incident', IconName> = {
  meeting: 'account-group-outline',
  jsa: 'clipboard-list-outline',
  permit: 'file-sign',
  incident: 'alert-outline',
};

export function DocumentRow({ summary, now }: { summary: DocSummary; now: number }): ReactElement {
  const { id, wellId, kind, topic, startsAt, endsAt, signedCount, signerCount } = summary;
  const span =
    endsAt !== null &&
    (now < startsAt ? `from ${formatInstant(startsAt)}` : `until ${formatInstant(endsAt)}`);
  const when = span || formatInstant(startsAt);
  const facts = [KINDS[kind].title, when, `${signedCount} of ${signerCount} signed`];
  return (
    <ListRow icon={KIND_ICONS[kind]} title={topic} facts={facts} href={`/wells/${wellId}/safety/${id}`}>
      <StageBadge stage={stageAt(summary, now)} />
    </ListRow>
  );
}

export function IncidentRow({ incident }: { incident: Incident }): ReactElement {
  const { id, wellId, date, type, severity, description, oshaRecordable, status } = incident;
  const facts = [
    `Incident: ${INCIDENT_TYPE_LABELS[type]}`,
    formatDate(date),
    INCIDENT_SEVERITY_LABELS[severity],
    oshaRecordable ? 'OSHA recordable' : undefined,
  ];
  return (
    <ListRow
      icon={KIND_ICONS.incident}
      title={description}
      facts={facts}
      href={`/wells/${wellId}/incident/${id}`}
    >
      {status === 'open' ? (
        <Badge label="Open" tone="warning" icon="alert" />
      ) : (
        <Badge label="Closed" icon="check-all" />
      )}
    </ListRow>
  );
}

interface ListRowProps {
  icon: IconName;
  title: string;
  facts: (string | undefined)[];
  href: Href;
  children: ReactNode;
}

function ListRow({ icon, title, facts, href, children }: ListRowProps): ReactElement {
  const { compact } = useLayout();
  return (
    <Card onPress={() => router.push(href)} style={styles.card}>
      <Row>
        {!compact && <Icon name={icon} size={28} color="accent" />}
        <Column grow gap="none">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </Column>
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.md } });
