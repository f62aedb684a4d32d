import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findCurve, findCurveFactor, lacksUnit } from '@domain/channels';
import { convertLatest, doubtCurve } from '@domain/feedAdvice';
import { formatNumber } from '@domain/numbers';
import type { CurvePreview } from '@domain/protocol/feeds';
import { CHANNEL_INFO, type Channel } from '@domain/readings';
import { CHANNEL_QUANTITY, COMMON_UNITS } from '@domain/units';
import { ChipsField, Column, Icon, Row, Select, Text, type Option } from '@/components/ui';
import { NOT_MAPPED, type MappingValues } from './mappingForm';

interface ChannelRowProps {
  channel: Channel;
  curves: CurvePreview[];
}

/** A channel's curve, beside the value that the Live tab would show for it now. */
export function ChannelRow({ channel, curves }: ChannelRowProps): ReactElement {
  const { values, errors, setFieldValue } = useFormikContext<MappingValues>();
  const { label, unit } = CHANNEL_INFO[channel];
  const mnemonic = values.curves[channel];
  const curve = mnemonic === NOT_MAPPED ? undefined : findCurve(curves, mnemonic);
  const error = errors.curves?.[channel];
  const latest = curve ? convertLatest(channel, curve, values.units[channel]) : null;
  const doubt = curve && !error ? doubtCurve(channel, curve) : null;

  return (
    <Column gap="xs" testID={`channel-${channel}`}>
      <Row align="flex-start">
        <Column grow>
          <Select
            label={label}
            options={listOptions(channel, curves)}
            value={mnemonic}
            error={error}
            onChange={(chosen) => setFieldValue(`curves.${channel}`, chosen)}
          />
        </Column>
        <Column gap="none" style={styles.latest}>
          <Text variant="heading" align="right">
            {latest === null ? formatNumber(null) : `${formatNumber(latest, 1)} ${unit}`}
          </Text>
          {curve && curve.latest !== null && (
            <Text variant="caption" align="right">
              {`${formatRaw(curve.latest)} ${curve.unit ?? ''}`}
            </Text>
          )}
        </Column>
      </Row>
      {curve && lacksUnit(curve) && (
        <ChipsField
          name={`units.${channel}`}
          label={`Unit of ${curve.mnemonic}`}
          options={COMMON_UNITS[CHANNEL_QUANTITY[channel]].map((each) => ({ value: each, label: each }))}
        />
      )}
      {doubt !== null && (
        <Row gap="xs">
          <Icon name="alert" size={16} color="warningText" />
          <Text variant="caption" color="warningText" style={styles.doubt}>
            {doubt}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const RAW_DIGITS = 6;

function formatRaw(value: number): string {
  return value.toLocaleString('en-US', { maximumSignificantDigits: RAW_DIGITS });
}

/** Curves whose unit fits come first. The rest stay in the list, so that choosing one says why it cannot be. */
function listOptions(channel: Channel, curves: CurvePreview[]): Option<string>[] {
  const rank = (curve: CurvePreview): number => Number(findCurveFactor(channel, curve) === null);
  const options = [...curves]
    .sort((a, b) => rank(a) - rank(b) || a.mnemonic.localeCompare(b.mnemonic))
    .map(({ mnemonic, unit, description }) => ({
      value: mnemonic,
      label: `${mnemonic} (${unit ?? 'no unit'})${description ? ` · ${description}` : ''}`,
    }));
  return [{ value: NOT_MAPPED, label: 'Not mapped' }, ...options];
}

const styles = StyleSheet.create({
  latest: { width: 124, paddingTop: 26 },
  doubt: { flex: 1 },
});
