import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { formatPsi } from '@domain/choke/setpoint';
import { readFreshValue } from '@domain/freshness';
import { clamp, formatNumber, NO_VALUE } from '@domain/numbers';
import { Column, Row, Text } from '@/components/ui';
import { useFeedFact } from '@/hooks/feed';
import { useTheme } from '@/theme';

const RING_SIZE = 92;
const RING_WIDTH = 9;

interface ChokeGaugesProps {
  wellId: string;
  positionPct: number | null;
  setpointPsi: number | null;
  maxPsi: number | null;
}

export const ChokeGauges = memo(function ChokeGauges({
  wellId,
  positionPct,
  setpointPsi,
  maxPsi,
}: ChokeGaugesProps): ReactElement {
  const { colors } = useTheme();
  const position = positionPct === null ? NO_VALUE : `${formatNumber(positionPct)}%`;
  return (
    <Row gap="lg">
      <View
        accessible
        role="img"
        aria-label={`Choke position: ${positionPct === null ? 'unknown' : `${position} open`}`}
      >
        <CircularProgress
          size={RING_SIZE}
          width={RING_WIDTH}
          rotation={0}
          fill={clamp(positionPct ?? 0, 0, 100)}
          tintColor={colors.accent}
          backgroundColor={colors.track}
        >
          {() => (
            <>
              <Text variant="value" maxFontSizeMultiplier={1.1}>
                {position}
              </Text>
              <Text variant="caption" maxFontSizeMultiplier={1.1}>
                open
              </Text>
            </>
          )}
        </CircularProgress>
      </View>
      <Column gap="none" grow>
        <Text variant="label">Setpoint at the HMI</Text>
        <Text variant="display" testID="choke-setpoint">
          {formatPsi(setpointPsi)}
          <Text variant="caption"> psi</Text>
        </Text>
        <BackPressure wellId={wellId} />
        {maxPsi !== null && <Text variant="caption">Allowed 0–{formatPsi(maxPsi)} psi</Text>}
      </Column>
    </Row>
  );
});

/** The one part of the panel that a reading draws again. */
function BackPressure({ wellId }: { wellId: string }): ReactElement {
  const psi = useFeedFact(wellId, ({ feed }, now) => formatNumber(readFreshValue(feed, 'sbpPsi', now)));
  return <Text variant="caption">Back pressure {psi} psi</Text>;
}
