import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatInstant } from '@domain/dates';
import {
  buildConnectionTable,
  placeInWindow,
  type ConnectionStep,
  type Downhole,
  type SourcedValue,
} from '@domain/hydraulics';
import { formatNumber, NO_VALUE } from '@domain/numbers';
import type { WellSetup } from '@domain/protocol/live';
import { Badge, Button, Card, Column, Fact, Notice, Row, SectionLabel, Table, Text } from '@/components/ui';
import { useCanWrite } from '@/hooks/costs';
import { useDownhole } from '@/hooks/feed';
import { InputsDialog } from './InputsDialog';
import { WindowGauge } from './WindowGauge';

const KeptBadge = memo(Badge);

const PLACES = {
  below: { label: 'Below pore pressure', tone: 'critical', icon: 'arrow-down-bold' },
  inside: { label: 'Inside the window', tone: 'good', icon: 'check' },
  above: { label: 'Above fracture pressure', tone: 'critical', icon: 'arrow-up-bold' },
} as const;

/** Bottomhole pressure against the plan's pore and fracture pressures, and how it was worked out. */
export function PressureWindowCard({ wellId }: { wellId: string }): ReactElement {
  const { downhole, setup } = useDownhole(wellId);
  const [isEditing, setIsEditing] = useState(false);
  const edit = useCallback(() => setIsEditing(true), []);
  const { bhpPsi, window, maasp, friction, flowInGpm, sbpPsi } = downhole;
  const place = bhpPsi !== null && window ? PLACES[placeInWindow(bhpPsi, window)] : null;
  const steps =
    friction && flowInGpm !== null && sbpPsi !== null
      ? buildConnectionTable(friction, flowInGpm, sbpPsi)
      : null;
  const missing = listMissing(downhole);

  return (
    <Card testID="pressure-window" title="Pressure window" aside={place && <KeptBadge {...place} />}>
      {window ? (
        <WindowGauge window={window} bhpPsi={bhpPsi} />
      ) : (
        <Text color="secondary">{explainNoWindow(downhole, setup)}</Text>
      )}
      {missing.length > 0 && <Notice>{`Bottomhole pressure needs ${missing.join(', ')}.`}</Notice>}
      <Row wrap align="flex-start" gap="xl">
        <Column gap="sm" style={styles.column}>
          <SectionLabel>Now</SectionLabel>
          <Fact label="Hydrostatic" value={withUnit(downhole.hydrostaticPsi, 'psi')} />
          <Fact label="+ Annular friction" value={withUnit(downhole.frictionPsi, 'psi')} />
          <Fact label="+ Back pressure" value={withUnit(sbpPsi, 'psi')} />
          <Fact label="= Bottomhole" value={withUnit(bhpPsi, 'psi')} />
          <Fact label="ECD" value={withUnit(downhole.ecdPpg, 'ppg', 2)} />
          <Fact
            label={maasp ? `MAASP, ${formatNumber(maasp.shoeFt)} ft shoe` : 'MAASP'}
            value={withUnit(maasp?.maaspPsi ?? null, 'psi')}
          />
          <SectionLabel>Based on</SectionLabel>
          <Fact label="Mud weight" value={withSource(downhole.mudWeightPpg, 'ppg', 2)} />
          <Fact label="Vertical depth" value={withSource(downhole.tvdFt, 'ft', 0)} />
          <Fact
            label="Friction"
            value={
              friction
                ? `${formatNumber(friction.psi)} psi at ${formatNumber(friction.atFlowGpm)} gpm, typed`
                : NO_VALUE
            }
          />
          <EditButton onPress={edit} />
        </Column>
        <Column gap="sm" style={styles.column}>
          <SectionLabel>Connection table</SectionLabel>
          <Text variant="caption">
            {steps
              ? 'The back pressure that holds the present bottomhole pressure at each pump rate.'
              : 'It needs the friction, and a current flow in and back pressure.'}
          </Text>
          {steps && <ConnectionTable steps={steps} maxPsi={setup.limits?.maxSurfacePsi ?? null} />}
        </Column>
      </Row>
      {isEditing && <InputsDialog wellId={wellId} downhole={downhole} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const EditButton = memo(function EditButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const canEdit = useCanWrite('adjustMonitoring');
  return canEdit ? <Button kind="tint" icon="pencil-outline" label="Enter inputs" onPress={onPress} /> : null;
});

function ConnectionTable({
  steps,
  maxPsi,
}: {
  steps: ConnectionStep[];
  maxPsi: number | null;
}): ReactElement {
  const isTooHigh = ({ sbpPsi }: ConnectionStep): boolean => maxPsi !== null && sbpPsi > maxPsi;
  return (
    <>
      <Table
        label="Connection table"
        rows={steps}
        rowKey={(_, index) => index}
        isStrong={isTooHigh}
        columns={[
          { title: 'Pumps, gpm', numeric: true, width: 80, cell: ({ flowGpm }) => formatNumber(flowGpm) },
          {
            title: 'Friction, psi',
            numeric: true,
            width: 90,
            cell: ({ frictionPsi }) => formatNumber(frictionPsi),
          },
          {
            title: 'Back pressure, psi',
            numeric: true,
            width: 136,
            cell: (step) =>
              step.sbpPsi < 0 ? 'out of reach' : `${isTooHigh(step) ? '▲ ' : ''}${formatNumber(step.sbpPsi)}`,
          },
        ]}
      />
      {steps.some(isTooHigh) && (
        <Notice tone="warning">{`Steps marked ▲ are above the plan's maximum of ${formatNumber(maxPsi)} psi.`}</Notice>
      )}
    </>
  );
}

function withUnit(value: number | null, unit: string, decimals = 0): string {
  return value === null ? NO_VALUE : `${formatNumber(value, decimals)} ${unit}`;
}

function withSource(input: SourcedValue | null, unit: string, decimals: number): string {
  if (!input) return NO_VALUE;
  const value = withUnit(input.value, unit, decimals);
  if (input.staleFrom !== undefined) return `${value}, stale, from ${formatInstant(input.staleFrom)}`;
  return `${value}, ${input.source === 'feed' ? 'from the feed' : 'typed'}`;
}

function listMissing({ mudWeightPpg, tvdFt, friction, flowInGpm, sbpPsi }: Downhole): string[] {
  const inputs = {
    'the mud weight': mudWeightPpg,
    'the vertical depth': tvdFt,
    'the annular friction': friction,
    'a current flow in': flowInGpm,
    'a current back pressure': sbpPsi,
  };
  return Object.entries(inputs).flatMap(([name, value]) => (value === null ? [name] : []));
}

function explainNoWindow({ tvdFt }: Downhole, { limits }: WellSetup): string {
  if (!limits) return 'The window comes from the approved plan, and this well has none yet.';
  if (!tvdFt) return 'The window needs the vertical depth.';
  return `Plan revision ${limits.revision} has no formation at ${formatNumber(tvdFt.value)} ft.`;
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 300, minWidth: 0 } });
