import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { measureChange } from '@domain/chart/series';
import { MINUTE_MS } from '@domain/dates';
import { readFreshValue } from '@domain/freshness';
import { findStaleInputTime, placeInWindow } from '@domain/hydraulics';
import { formatNumber, NO_VALUE } from '@domain/numbers';
import type { Channel } from '@domain/readings';
import { Row, Tile } from '@/components/ui';
import { useTrace, type LiveFeed } from '@/hooks/feed';
import { FlowTile } from './FlowTile';
import { formatMoment, formatSigned } from './wording';

/** Less than this in a minute is a standpipe gauge's ordinary wander. */
const STEADY_PSI = 50;

const KeptTile = memo(Tile);

type TileProps = Parameters<typeof Tile>[0];
type Shown = Pick<TileProps, 'value' | 'unit' | 'note' | 'stale' | 'tone'>;

interface LiveTilesProps {
  wellId: string;
  live: LiveFeed;
  onShowWindow: () => void;
}

export function LiveTiles({ wellId, live, onShowWindow }: LiveTilesProps): ReactElement {
  const trace = useTrace(wellId);
  const maxPsi = live.setup.limits?.maxSurfacePsi ?? null;

  const backPressure = showPressure(live, 'sbpPsi', (psi) => {
    if (maxPsi === null) return { note: 'no plan maximum' };
    return psi > maxPsi
      ? { note: `above max ${formatNumber(maxPsi)}`, tone: 'critical' }
      : { note: `max ${formatNumber(maxPsi)}` };
  });
  const standpipe = showPressure(live, 'sppPsi', () => {
    const changePsi = measureChange(trace.series.sppPsi, MINUTE_MS);
    if (changePsi === null) return {};
    return { note: Math.abs(changePsi) < STEADY_PSI ? 'steady' : `${formatSigned(changePsi)} in 1 min` };
  });

  return (
    <Row wrap>
      <KeptTile testID="tile-sbp" label="Back pressure" style={styles.tile} {...backPressure} />
      <KeptTile testID="tile-spp" label="Standpipe" style={styles.tile} {...standpipe} />
      <FlowTile wellId={wellId} live={live} style={styles.tile} />
      <KeptTile
        testID="tile-bhp"
        label="Bottomhole"
        style={styles.tile}
        onPress={onShowWindow}
        {...showBottomhole(live)}
      />
    </Row>
  );
}

/** A value that is no longer current stays on show, greyed and with its time. */
function showPressure(
  { feed, now }: LiveFeed,
  channel: Channel,
  describe: (psi: number) => Partial<Shown>,
): Shown {
  const latest = feed.latest[channel];
  if (!latest) return { value: NO_VALUE, note: feed.rowTime === null ? 'no readings' : 'not in the feed' };
  const shown = { value: formatNumber(latest.value), unit: 'psi' };
  return readFreshValue(feed, channel, now) === null
    ? { ...shown, stale: true, note: `stale, from ${formatMoment(latest.time, now)}` }
    : { ...shown, ...describe(latest.value) };
}

function showBottomhole({ downhole, feed, now }: LiveFeed): Shown {
  const { bhpPsi, window, hydrostaticPsi, friction } = downhole;
  if (bhpPsi === null) {
    const lacksInputs = feed.rowTime !== null && (hydrostaticPsi === null || !friction);
    return { value: NO_VALUE, note: lacksInputs ? 'needs inputs' : 'no current readings' };
  }
  const staleFrom = findStaleInputTime(downhole);
  const notes = [
    window ? `window ${formatNumber(window.porePsi)}–${formatNumber(window.fracPsi)}` : 'no window',
    staleFrom !== null &&
      `${downhole.mudWeightPpg?.staleFrom === staleFrom ? 'mud weight' : 'depth'} from ${formatMoment(staleFrom, now)}`,
  ];
  const isOutside = window !== null && placeInWindow(bhpPsi, window) !== 'inside';
  return {
    value: formatNumber(bhpPsi),
    unit: 'psi',
    note: notes.filter(Boolean).join('\n'),
    tone: isOutside ? 'critical' : undefined,
  };
}

const styles = StyleSheet.create({ tile: { flexBasis: 140 } });
