import type { TimeRange } from '@domain/chart/series';
import { SLOT_MS, type SlotCount, type WellSetup } from '@domain/protocol/live';
import { CHANNELS, createReading, type ChannelValues, type Reading } from '@domain/readings';
import type { Sql } from '../database/queue';
import { selectJson } from '../records/rows';

type Cells = Partial<ChannelValues> & { time: number };

function toCells(reading: Reading): Cells {
  const cells: Cells = { time: reading.time };
  for (const channel of CHANNELS) if (reading[channel] !== null) cells[channel] = reading[channel];
  return cells;
}

/** A row at a time already held adds its cells to that row. */
export function saveReadings(sql: Sql, wellId: string, readings: readonly Reading[]): Promise<void> {
  return sql.run(
    `insert into readings (wellId, time, cells)
     select ?, value ->> 'time', value from json_each(?) where true
     on conflict (wellId, time) do update set cells = json_patch(cells, excluded.cells)`,
    wellId,
    JSON.stringify(readings.map(toCells)),
  );
}

/** Oldest first, from `from` up to but not including `to`. */
export async function loadReadings(sql: Sql, wellId: string, { from, to }: TimeRange): Promise<Reading[]> {
  const rows = await selectJson<Cells>(
    sql,
    'select cells as json from readings where wellId = ? and time >= ? and time < ? order by time',
    wellId,
    from,
    to,
  );
  return rows.map((cells) => createReading(wellId, cells.time, cells));
}

/** Null when the tablet holds no readings of the well. */
export async function findNewestTime(sql: Sql, wellId: string, before: number): Promise<number | null> {
  const [row] = await sql.all<{ time: number | null }>(
    'select max(time) as time from readings where wellId = ? and time < ?',
    wellId,
    before,
  );
  return row?.time ?? null;
}

export function countSlots(sql: Sql, wellId: string): Promise<SlotCount[]> {
  return selectJson<SlotCount>(
    sql,
    `select json_array(time / ${SLOT_MS} * ${SLOT_MS}, count(*)) as json
     from readings where wellId = ? group by time / ${SLOT_MS}`,
    wellId,
  );
}

/** Of every well ever followed. Naming the wells lets SQLite use the key, and not read the whole table. */
export function pruneReadings(sql: Sql, before: number): Promise<void> {
  return sql.run('delete from readings where wellId in (select wellId from wellSetups) and time < ?', before);
}

export function saveSetup(sql: Sql, wellId: string, setup: WellSetup): Promise<void> {
  return sql.run('replace into wellSetups (wellId, body) values (?, ?)', wellId, JSON.stringify(setup));
}

export async function loadSetup(sql: Sql, wellId: string): Promise<WellSetup | null> {
  const [setup] = await selectJson<WellSetup>(
    sql,
    'select body as json from wellSetups where wellId = ?',
    wellId,
  );
  return setup ?? null;
}
