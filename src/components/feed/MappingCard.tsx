import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { listMapped } from '@domain/channels';
import {
  CORE_CHANNELS,
  describeSlowLog,
  findSkewMs,
  listMissingProtection,
  suggestClockOffset,
} from '@domain/feedAdvice';
import { formatNumber } from '@domain/numbers';
import { MAX_POLL_SECONDS, type LogPreview } from '@domain/protocol/feeds';
import { CHANNELS } from '@domain/readings';
import { formatSpan } from '@/components/live/wording';
import {
  Button,
  Card,
  ChipsField,
  Divider,
  Form,
  Notice,
  NumberField,
  SectionLabel,
  SubmitButton,
  type ButtonProps,
} from '@/components/ui';
import { ChannelRow } from './ChannelRow';
import {
  checkValues,
  startValues,
  toSettings,
  type MappingSettings,
  type MappingValues,
} from './mappingForm';

interface MappingCardProps {
  preview: LogPreview;
  saved: MappingSettings | null;
  refresh: Pick<ButtonProps, 'onPress' | 'busy'>;
  onSave: (settings: MappingSettings) => Promise<void>;
}

const OTHER_CHANNELS = CHANNELS.filter((channel) => !CORE_CHANNELS.includes(channel));
const POLL_OPTIONS = Array.from({ length: MAX_POLL_SECONDS }, (_, index) => ({
  value: index + 1,
  label: `${index + 1} s`,
}));

export function MappingCard({ preview, saved, refresh, onSave }: MappingCardProps): ReactElement {
  const { curves } = preview;
  return (
    <Form
      initialValues={startValues(preview, saved)}
      validate={(values) => checkValues(values, curves)}
      validateOnMount
      onSubmit={(values) => onSave(toSettings(values, curves))}
    >
      <Card
        title="3. Channels"
        aside={<Button kind="plain" icon="refresh" label="Refresh values" {...refresh} />}
      >
        <LogNotices preview={preview} />
        {CORE_CHANNELS.map((channel) => (
          <ChannelRow key={channel} channel={channel} curves={curves} />
        ))}
        <Divider />
        <SectionLabel>If the rig has them</SectionLabel>
        {OTHER_CHANNELS.map((channel) => (
          <ChannelRow key={channel} channel={channel} curves={curves} />
        ))}
        <Divider />
        <ChipsField name="pollSeconds" label="Ask the store for new rows every" options={POLL_OPTIONS} />
        <NumberField
          name="clockOffset"
          label="Clock offset"
          unit="s"
          hint="Added to the rig's times. Use it for a wrong clock, never for late data."
          punctuation
        />
        <MissingProtection preview={preview} />
        <SubmitButton label="Save feed" icon="check" large />
      </Card>
    </Form>
  );
}

function LogNotices({ preview }: Pick<MappingCardProps, 'preview'>): ReactElement {
  const { values, setFieldValue } = useFormikContext<MappingValues>();
  const { lagMs, rowIntervalMs, refusals, curves } = preview;
  const slow = describeSlowLog(rowIntervalMs);
  const skewMs = findSkewMs(lagMs, toSettings(values, curves).clockOffsetSeconds);
  const offset = lagMs === null ? null : suggestClockOffset(lagMs);

  return (
    <>
      {lagMs === null && (
        <Notice tone="warning" title="No rows yet">
          The log is empty, so its values cannot be checked. The feed starts when the rig writes to it.
        </Notice>
      )}
      {slow !== null && (
        <Notice tone="warning" title="Slow log">
          {slow}
        </Notice>
      )}
      {skewMs !== null && (
        <Notice
          tone="warning"
          title={`The newest row is ${formatSpan(Math.abs(skewMs))} ${skewMs < 0 ? 'ahead of' : 'behind'} the server's clock`}
          action={
            offset === null
              ? undefined
              : {
                  label: `Offset the clock by ${formatNumber(offset)} s`,
                  onPress: () => setFieldValue('clockOffset', String(offset)),
                }
          }
        >
          {skewMs < 0
            ? "The rig's clock or time zone is wrong."
            : "The log has stopped, its data comes late, or the rig's clock or time zone is wrong."}{' '}
          The choke stays disabled while they differ by over a minute.
        </Notice>
      )}
      {refusals.length > 0 && (
        <Notice tone="warning" title="Left unmapped">
          {refusals.join(' ')}
        </Notice>
      )}
    </>
  );
}

function MissingProtection({ preview }: Pick<MappingCardProps, 'preview'>): ReactElement | null {
  const { values } = useFormikContext<MappingValues>();
  const missing = listMissingProtection(
    listMapped(toSettings(values, preview.curves).mapping).map(([channel]) => channel),
  );
  return missing.length > 0 ? <Notice tone="warning">{missing.join(' ')}</Notice> : null;
}
