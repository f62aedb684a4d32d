import { SECOND_MS } from '@domain/dates';
import {
  listFeedActions,
  listPlcActions,
  listWellActions,
  readGauges,
  type FeedSwitch,
} from './control/panel';
import { startControlPage, type RigAction } from './control/server';
import { keepDrilling } from './drilling';
import { createWellSimulator, type WellSimulator } from './model';
import { startPlc, type RigPlc } from './plc';
import { startWitsmlStore, type Sample, type WitsmlStore } from './store';
import { startReplay, type ReplayOptions } from './store/replay';

export type { RigAction };

export interface Replay extends ReplayOptions {
  recording: readonly Sample[];
}

export interface RigOptions {
  /** Any free ports by default. Everything listens on loopback only. */
  ports?: { witsml?: number; plc?: number; control?: number };
  /** The store's password, generated when not given. */
  password?: string;
  /** Serves a recording in place of the well model's readings. A setpoint then moves only the PLC's own choke. */
  replay?: Replay;
  /** How much simulated drilling the store already holds at the start. */
  historyMs?: number;
  sampleMs?: number;
  seed?: number;
  lateAckMs?: number;
  /** More buttons for the control page. */
  actions?: RigAction[];
}

export interface Rig {
  witsmlUrl: string;
  controlUrl: string;
  /** `store.feed` holds everything that connecting a well to it takes. */
  store: WitsmlStore;
  plc: RigPlc;
  well: WellSimulator;
  feed: FeedSwitch;
  close(): Promise<void>;
}

function explainStartFailure(error: unknown): unknown {
  const { code, port } = error as { code?: string; port?: number };
  return code === 'EADDRINUSE'
    ? new Error(`Port ${port} is in use. Stop what is using it, or give the rig another port.`, {
        cause: error,
      })
    : error;
}

/** A simulated well behind a real WITSML store and a real Modbus TCP choke PLC, with a page that controls them. */
export async function startRig(options: RigOptions = {}): Promise<Rig> {
  const { ports = {}, password, replay, historyMs = 0, sampleMs = SECOND_MS, seed = 1, lateAckMs } = options;
  const stops: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const stop of stops.splice(0).reverse()) await stop();
  }

  try {
    const well = createWellSimulator({ seed });
    const store = await startWitsmlStore({ port: ports.witsml, password });
    stops.push(store.close);

    let newest: Sample | null = null;
    const append = (sample: Sample): void => store.append((newest = sample));
    if (replay) stops.push(startReplay(append, replay.recording, replay));
    stops.push(
      keepDrilling(
        well,
        replay ? { historyMs: 0, sampleMs, onSample() {} } : { historyMs, sampleMs, onSample: append },
      ),
    );

    const valve = { setSetpoint: well.setSetpointPsi, getPositionPct: well.getChokePct };
    const plc = await startPlc({ valve, setpointPsi: well.getSetpointPsi(), port: ports.plc, lateAckMs });
    stops.push(plc.close);

    let isFeedStopped = false;
    const feed: FeedSwitch = {
      isStopped: () => isFeedStopped,
      setStopped: (isStopped) => store.setPaused((isFeedStopped = isStopped)),
    };
    const actions = [
      ...(replay ? [] : listWellActions(well)),
      ...listFeedActions(feed),
      ...listPlcActions(plc),
      ...(options.actions ?? []),
    ];
    const page = await startControlPage(
      { actions, readGauges: () => readGauges(plc, newest) },
      ports.control ?? 0,
    );
    stops.push(page.close);

    return { witsmlUrl: store.url, controlUrl: page.url, store, plc, well, feed, close };
  } catch (error) {
    await close();
    throw explainStartFailure(error);
  }
}
