import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PressureWindow } from '@domain/hydraulics';
import { clamp, formatNumber } from '@domain/numbers';
import { Column, Row, Text } from '@/components/ui';
import { makeStyles, radius } from '@/theme';

/** The share of the bar on each side of the window. */
const OUTSIDE = 0.12;

interface WindowGaugeProps {
  window: PressureWindow;
  bhpPsi: number | null;
}

/** A bar from pore to fracture pressure, with a needle at the bottomhole pressure. */
export function WindowGauge({
  window: { formation, porePsi, fracPsi },
  bhpPsi,
}: WindowGaugeProps): ReactElement {
  const styles = useStyles();
  const inside = 1 - 2 * OUTSIDE;
  const needle =
    bhpPsi === null
      ? null
      : clamp(OUTSIDE + (inside * (bhpPsi - porePsi)) / Math.max(1, fracPsi - porePsi), 0.01, 0.99);

  return (
    <Column gap="sm">
      <View aria-hidden>
        <View style={styles.bar}>
          <View style={[styles.outside, { flex: OUTSIDE }]} />
          <View style={[styles.inside, { flex: inside }]} />
          <View style={[styles.outside, { flex: OUTSIDE }]} />
        </View>
        {needle !== null && <View style={[styles.needle, { left: `${needle * 100}%` }]} />}
      </View>
      <Row justify="space-between" align="flex-start">
        <Edge name="Pore" psi={porePsi} marginPsi={bhpPsi === null ? null : bhpPsi - porePsi} align="left" />
        <Column grow>
          <Text variant="caption" align="center" numberOfLines={2}>
            {formation}
          </Text>
        </Column>
        <Edge
          name="Fracture"
          psi={fracPsi}
          marginPsi={bhpPsi === null ? null : fracPsi - bhpPsi}
          align="right"
        />
      </Row>
    </Column>
  );
}

interface EdgeProps {
  name: string;
  psi: number;
  marginPsi: number | null;
  align: 'left' | 'right';
}

function Edge({ name, psi, marginPsi, align }: EdgeProps): ReactElement {
  const isCrossed = marginPsi !== null && marginPsi < 0;
  return (
    <Column gap="none">
      <Text variant="caption" align={align}>{`${name} ${formatNumber(psi)} psi`}</Text>
      <Text variant="strong" align={align} color={isCrossed ? 'criticalText' : 'text'}>
        {isCrossed ? `crossed by ${formatNumber(-marginPsi)}` : `margin ${formatNumber(marginPsi)}`}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    height: 22,
    marginVertical: 6,
    borderRadius: radius.badge,
    overflow: 'hidden',
  },
  outside: { backgroundColor: colors.criticalSoft },
  inside: {
    backgroundColor: colors.goodSoft,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.border,
  },
  needle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 6,
    marginLeft: -3,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
}));
