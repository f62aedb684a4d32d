import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { formatPsi } from '@domain/choke/setpoint';
import { clamp, formatNumber, NO_VALUE } from '@domain/numbers';
import { Column, Row, Text } from '@/components/ui';
import { useTheme } from '@/theme';

const RING_SIZE = 92;
const RING_WIDTH = 9;

interface ChokeGaugesProps {
  positionPct: number | null;
  setpointPsi: number | null;
  sbpPsi: number | null;
  maxPsi: number | null;
}

export function ChokeGauges({ positionPct, setpointPsi, sbpPsi, maxPsi }: ChokeGaugesProps): ReactElement {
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
        <Text variant="caption">Back pressure {formatNumber(sbpPsi)} psi</Text>
        {maxPsi !== null && <Text variant="caption">Allowed 0–{formatPsi(maxPsi)} psi</Text>}
      </Column>
    </Row>
  );
}
