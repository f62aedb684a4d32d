import type * as yup from 'yup';
import { HOUR_MS, MINUTE_MS, toIso } from '../dates';
import { formatNumber } from '../numbers';
import { invalid, type Meta, type RecordDefinition } from './definition';
import * as field from './fields';

const MAX_PAUSE_HOURS = 24;
/** A pause that is over this soon is a resume: the tablet's idea of the server's time is not exact. */
const RESUME_SLACK_MS = MINUTE_MS;
const MAX_PERIODS = 50;

export const pauseIdOf = (wellId: string): string => `pause:${wellId}`;
export const inputsIdOf = (wellId: string): string => `inputs:${wellId}`;

// ─── Pause ───

const pauseSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  reason: field.name('Reason'),
  /** An end rather than a length, so that a pause held up in an outbox cannot silence a later hour. */
  until: field.instant('End of the pause'),
  pausedBy: field.id(),
  /** This pause and the ones before it, oldest first, so that backlog can be matched against them. */
  periods: field.list(field.shape({ from: field.instant(), until: field.instant() }), MAX_PERIODS).optional(),
});
export type MonitoringPause = yup.InferType<typeof pauseSchema>;

export function isPaused(pause: Pick<MonitoringPause, 'until'> | null | undefined, now: number): boolean {
  return pause != null && now < pause.until;
}

type Period = NonNullable<MonitoringPause['periods']>[number];

function listPeriods(pause: (MonitoringPause & Meta) | null): Period[] {
  if (!pause) return [];
  return pause.periods ?? [{ from: pause.updatedAt, until: pause.until }];
}

/** Whether monitoring was paused at a moment in the past. */
export function wasPaused(pause: (MonitoringPause & Meta) | null, time: number): boolean {
  return listPeriods(pause).some(({ from, until }) => from <= time && time < until);
}

/** Each change ends the period before it. A resume begins an empty one, which is dropped. */
function addPeriod(periods: Period[], next: Period): Period[] {
  const ended = periods.map(({ from, until }) => ({ from, until: Math.min(until, next.from) }));
  return [...ended, next].filter(({ from, until }) => from < until).slice(-MAX_PERIODS);
}

/** One for each well. Resuming moves its end to the present. */
const monitoringPause: RecordDefinition<MonitoringPause> = {
  label: 'Monitoring pause',
  schema: pauseSchema,
  read: 'viewWells',
  write: 'adjustMonitoring',
  stamp: ({ before, after, actor, now }) => ({
    ...after,
    pausedBy: actor.memberId,
    periods: addPeriod(listPeriods(before), { from: Math.round(now), until: after.until }),
  }),
  check({ after, now }) {
    if (after.id !== pauseIdOf(after.wellId)) return invalid('A well has only one pause.', 'id');
    return after.until > now + MAX_PAUSE_HOURS * HOUR_MS
      ? invalid(`Monitoring can be paused for at most ${MAX_PAUSE_HOURS} hours at a time.`, 'until')
      : null;
  },
  async audit({ after, now }, lookup) {
    const well = (await lookup.get('well', after.wellId))?.name;
    return after.until > now + RESUME_SLACK_MS
      ? { action: 'monitoring.paused', detail: `${well}, until ${toIso(after.until)}: ${after.reason}` }
      : { action: 'monitoring.resumed', detail: `${well}` };
  },
};

// ─── Typed inputs ───

const inputsSchema = field.shape({
  id: field.id(),
  wellId: field.id(),
  mudWeightPpg: field.number('Mud weight', 4, 25).nullable(),
  tvdFt: field.number('True vertical depth', 1, field.MAX_DEPTH_FT).nullable(),
  frictionPsi: field.number('Annular friction', 0, 5_000).nullable(),
  frictionFlowGpm: field.number('Pump rate', 1, 3_000).nullable(),
});
export type WellInputs = yup.InferType<typeof inputsSchema>;

const wellInputs: RecordDefinition<WellInputs> = {
  label: 'Pressure window inputs',
  schema: inputsSchema,
  read: 'viewWells',
  write: 'adjustMonitoring',
  check({ after }) {
    if (after.id !== inputsIdOf(after.wellId)) return invalid('A well has only one set of inputs.', 'id');
    if (after.frictionPsi !== null && after.frictionFlowGpm === null) {
      return invalid('Enter the pump rate at which that friction holds.', 'frictionFlowGpm');
    }
    return null;
  },
  async audit({ after }, lookup) {
    const well = (await lookup.get('well', after.wellId))?.name;
    const friction = `${formatNumber(after.frictionPsi)} psi at ${formatNumber(after.frictionFlowGpm)} gpm`;
    return {
      action: 'monitoring.inputsChanged',
      detail: `${well}: mud ${formatNumber(after.mudWeightPpg, 2)} ppg, TVD ${formatNumber(after.tvdFt)} ft, friction ${friction}`,
    };
  },
};

export const monitoringRecords = { monitoringPause, wellInputs };
