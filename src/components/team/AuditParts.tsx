import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AUDIT_TOPICS, describeAction, type AuditEvent, type AuditQuery } from '@domain/protocol/audit';
import { Button, Card, DateInput, FieldRow, Icon, Row, Select, Text } from '@/components/ui';
import { useRecords } from '@/hooks/records';
import { useMemberName } from '@/hooks/session';
import { space } from '@/theme';

const ANY = { value: '', label: 'Any' };
const TOPIC_OPTIONS = [ANY, ...Object.entries(AUDIT_TOPICS).map(([value, label]) => ({ value, label }))];
const BLANK = { topic: '', memberId: '', wellId: '', from: '', to: '' };
const REFUSALS = ['access.denied', 'session.refused'];

/** Whole days in this device's time zone. A half-typed year counts as 1970. */
function toQuery({ topic, memberId, wellId, from, to }: typeof BLANK): AuditQuery {
  const startOf = (day: string, daysOn: number): number | undefined =>
    day === '' ? undefined : Math.max(0, moment(day).add(daysOn, 'days').valueOf());
  return {
    topic: topic || undefined,
    memberId: memberId || undefined,
    wellId: wellId || undefined,
    from: startOf(from, 0),
    to: startOf(to, 1),
  };
}

export function AuditFilters({ onChange }: { onChange: (query: AuditQuery) => void }): ReactElement {
  const { data: members = [] } = useRecords('member');
  const { data: wells = [] } = useRecords('well');
  const [chosen, setChosen] = useState(BLANK);

  function choose(next: typeof BLANK): void {
    setChosen(next);
    onChange(toQuery(next));
  }

  function bind(key: keyof typeof BLANK): { value: string; onChange: (value: string) => void } {
    return { value: chosen[key], onChange: (value) => choose({ ...chosen, [key]: value }) };
  }

  return (
    <Card>
      <FieldRow>
        <Select label="Topic" options={TOPIC_OPTIONS} {...bind('topic')} />
        <Select
          label="Member"
          options={[ANY, ...members.map(({ id, displayName }) => ({ value: id, label: displayName }))]}
          {...bind('memberId')}
        />
        <Select
          label="Well"
          options={[ANY, ...wells.map(({ id, name }) => ({ value: id, label: name }))]}
          {...bind('wellId')}
        />
        <DateInput mode="date" label="From" {...bind('from')} />
        <DateInput mode="date" label="To" {...bind('to')} />
      </FieldRow>
      {chosen !== BLANK && <Button kind="plain" label="Clear filters" onPress={() => choose(BLANK)} />}
    </Card>
  );
}

export function AuditLine({ event }: { event: AuditEvent }): ReactElement {
  const nameOf = useMemberName();
  const well = useRecords('well').data?.find(({ id }) => id === event.wellId);
  const isRefusal = REFUSALS.includes(event.action);
  const facts = [nameOf(event.memberId), well?.name, moment(event.at).format('D MMM YYYY, HH:mm:ss')];

  return (
    <Card stripe={isRefusal ? 'warning' : 'neutral'} style={styles.line}>
      <Row wrap justify="space-between" gap="xs">
        <Row gap="xs">
          {isRefusal && <Icon name="alert" size={18} color="warningText" />}
          <Text variant="strong">{describeAction(event.action)}</Text>
        </Row>
        <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
      </Row>
      <Text>{event.detail}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { marginBottom: space.sm, paddingVertical: space.md, gap: space.xs },
});
