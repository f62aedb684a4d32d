import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { FLOW_RULES } from '@domain/alerts/rules';
import { chooseAuxGpm } from '@domain/alerts/setup';
import { readFreshValue } from '@domain/freshness';
import { formatNumber, NO_VALUE } from '@domain/numbers';
import type { Channel } from '@domain/readings';
import { adjustmentIdOf } from '@domain/records/alerts';
import { FlowBalanceDialog } from '@/components/alerts/FlowBalanceDialog';
import { describeAdjustment } from '@/components/alerts/FlowBalanceNote';
import { Tile } from '@/components/ui';
import { useDetection, useStandingAlerts } from '@/hooks/alerts';
import type { LiveFeed } from '@/hooks/feed';
import { useRecord } from '@/hooks/records';
import { formatSigned } from './wording';

/** Less than this is meter noise, and would come and go on the tile. */
const NOTABLE_BBL = 0.3;

interface FlowTileProps {
  wellId: string;
  live: LiveFeed;
  style: StyleProp<ViewStyle>;
}

/** Flow out less all that is pumped in, as the flow alert counts it. A meter zero is shown but not applied. */
export function FlowTile({ wellId, live: { feed, now, freshness }, style }: FlowTileProps): ReactElement {
  const { data: adjustment } = useRecord('flowAdjustment', adjustmentIdOf(wellId));
  const balanceBbl = useDetection(wellId)?.balanceBbl ?? 0;
  const alerts = useStandingAlerts().filter(
    (alert) => alert.wellId === wellId && FLOW_RULES.includes(alert.rule),
  );
  const [isOpen, setIsOpen] = useState(false);

  const read = (channel: Channel): number | null => readFreshValue(feed, channel, now);
  const flowInGpm = read('flowInGpm');
  const flowOutGpm = read('flowOutGpm');
  const fedAuxGpm = read('auxFlowGpm') ?? 0;
  const paddlePct = flowOutGpm === null ? read('flowOutPct') : null;
  const netGpm =
    flowInGpm === null || flowOutGpm === null
      ? null
      : flowOutGpm - flowInGpm - chooseAuxGpm(fedAuxGpm, adjustment?.auxFlowGpm ?? 0);

  const into = `in ${formatNumber(flowInGpm)}${fedAuxGpm >= 1 ? ` + ${formatNumber(fedAuxGpm)}` : ''}`;
  const out = paddlePct === null ? `out ${formatNumber(flowOutGpm)}` : `paddle ${formatNumber(paddlePct)}%`;
  const isSilent = flowInGpm === null && flowOutGpm === null && paddlePct === null;
  const hasVolume = freshness.status !== 'stale' && Math.abs(balanceBbl) >= NOTABLE_BBL;
  const volume =
    hasVolume && `${formatNumber(Math.abs(balanceBbl), 1)} bbl ${balanceBbl > 0 ? 'gained' : 'lost'}`;

  return (
    <>
      <Tile
        testID="tile-flow"
        label="Flow out − in"
        value={netGpm === null ? NO_VALUE : formatSigned(netGpm)}
        unit={netGpm === null ? undefined : 'gpm'}
        note={[isSilent ? 'no current readings' : `${into} · ${out}`, volume, describeAdjustment(adjustment)]
          .filter(Boolean)
          .join('\n')}
        tone={(alerts.find(({ severity }) => severity === 'critical') ?? alerts[0])?.severity}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && <FlowBalanceDialog wellId={wellId} onClose={() => setIsOpen(false)} />}
    </>
  );
}
