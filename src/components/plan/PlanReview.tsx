import type { ReactElement, ReactNode } from 'react';
import { formatInstant } from '@domain/dates';
import { PART_COLUMNS, PARTS, type Part } from '@domain/drafts/plans';
import { formatCell, listDesignChanges } from '@domain/plans/changes';
import { listRisks } from '@domain/plans/risks';
import type { WellPlan } from '@domain/records/plans';
import type { Well } from '@domain/records/wells';
import { Card, Column, Panes, Table, Text } from '@/components/ui';
import { usePlans } from '@/hooks/plans';
import { useRecords } from '@/hooks/records';
import { useMemberName } from '@/hooks/session';
import { EstimateCard, RisksCard } from './EstimateCard';
import { PART_WORDS } from './PartEditor';
import { WindowChart } from './WindowChart';

export const REVIEW_SIDE_WIDTH = 420;

interface PlanReviewProps {
  well: Well;
  plan: WellPlan;
  /** The card with the plan's state and what can be done with it. */
  action: ReactNode;
}

export function PlanReview({ well, plan, action }: PlanReviewProps): ReactElement {
  const side = (
    <>
      {action}
      <Changes plan={plan} />
      <RisksCard risks={listRisks(plan, well.plannedTdFt)} />
      {plan.aiEstimate && <EstimateCard well={well} estimate={plan.aiEstimate} />}
      <Decisions wellId={well.id} />
    </>
  );
  const main = (
    <>
      {plan.formations.length > 0 && (
        <Card title="Pressure window">
          <WindowChart design={plan} />
        </Card>
      )}
      {PARTS.map((part) => (
        <PartTable key={part} part={part} rows={plan[part]} />
      ))}
    </>
  );
  return <Panes sideFirst sideWidth={REVIEW_SIDE_WIDTH} side={side} main={main} />;
}

function PartTable({ part, rows }: { part: Part; rows: Record<string, string | number>[] }): ReactElement {
  const { title } = PART_WORDS[part];
  const columns = PART_COLUMNS[part].map((column) => ({
    title: column.unit ? `${column.label}, ${column.unit}` : column.label,
    numeric: column.unit !== undefined,
    cell: (row: (typeof rows)[number]) => formatCell(row, column),
  }));
  return (
    <Card title={title}>
      {rows.length === 0 ? (
        <Text color="secondary">Nothing entered yet.</Text>
      ) : (
        <Table label={title} columns={columns} rows={rows} rowKey={(_, index) => index} />
      )}
    </Card>
  );
}

function Changes({ plan }: { plan: WellPlan }): ReactElement | null {
  const previous = usePlans(plan.wellId).data?.find(({ revision }) => revision === plan.revision - 1);
  if (!previous) return null;
  const changes = listDesignChanges(previous, plan);

  return (
    <Card title={`Changes from revision ${previous.revision}`}>
      {changes.length === 0 && <Text color="secondary">None.</Text>}
      {changes.map((change, index) => (
        <Text key={index}>{change}</Text>
      ))}
    </Card>
  );
}

function Decisions({ wellId }: { wellId: string }): ReactElement | null {
  const nameOf = useMemberName();
  const decisions = [...(useRecords('planDecision', { wellId }).data ?? [])].sort(
    (a, b) => b.decidedAt - a.decidedAt,
  );
  if (decisions.length === 0) return null;

  return (
    <Card title="Decisions">
      {decisions.map(({ id, revision, decision, decidedBy, decidedAt, comment }) => (
        <Column key={id} gap="none">
          <Text variant="strong">{`Revision ${revision} ${decision}`}</Text>
          <Text variant="caption">{`${nameOf(decidedBy)} · ${formatInstant(decidedAt)}`}</Text>
          {comment !== '' && <Text>{comment}</Text>}
        </Column>
      ))}
    </Card>
  );
}
