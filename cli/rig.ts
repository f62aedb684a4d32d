import { SUGGESTED_MAP, type PlcSettings } from '@domain/choke/plcSettings';
import { isPlainDate, MINUTE_MS } from '@domain/dates';
import { InvalidArgumentError, type Command } from 'commander';
import type { Replay, Rig } from '../rig';
import { addLogOptions, loadLog, type LogFlags } from './logOptions';
import { runUntilStopped } from './process';

const DEFAULT_PORTS = { witsml: 8091, plc: 5020, control: 8090 };
const DEFAULT_HISTORY_MINUTES = 60;
const MAX_HISTORY_MINUTES = 24 * 60;
const MAX_PORT = 65_535;
const ZONED_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

export interface ReplayFlags extends LogFlags {
  replay?: string;
  speed?: number;
  from?: number;
}

interface RigFlags extends ReplayFlags {
  witsmlPort: number;
  plcPort: number;
  controlPort: number;
  history: number;
  seed: number;
}

function parseWholeUpTo(max: number): (text: string) => number {
  return (text) => {
    if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`Give a whole number from 0 to ${max}.`);
  };
}

function parseSpeed(text: string): number {
  if (Number(text) > 0) return Number(text);
  throw new InvalidArgumentError('Give a number above 0, such as 6.');
}

function parseTime(text: string): number {
  const time = Date.parse(text);
  if (ZONED_TIME.test(text) && isPlainDate(text.slice(0, 10)) && !Number.isNaN(time)) return time;
  throw new InvalidArgumentError('Give a time with its zone, such as 2016-10-05T08:00:00Z.');
}

export function addReplayOptions(command: Command): Command {
  return addLogOptions(command)
    .option('--replay <file>', 'serve a recorded WITSML log or CSV, moved to the present')
    .option('--speed <n>', 'play the recording n times as fast', parseSpeed)
    .option('--from <time>', "start at this time of the recording's; earlier rows become history", parseTime);
}

export async function loadReplay({
  replay,
  speed,
  from,
  ...flags
}: ReplayFlags): Promise<Replay | undefined> {
  if (replay === undefined) {
    if (speed !== undefined || from !== undefined) throw new Error('--speed and --from need --replay FILE.');
    return undefined;
  }
  const { readings } = await loadLog(replay, flags);
  return { recording: readings, speed, fromMs: from, onEnd: () => console.log('The recording has ended.') };
}

export function toPlcSettings({ host, port }: Rig['plc']): PlcSettings {
  return { host, port, unitId: 1, map: SUGGESTED_MAP };
}

async function runRig(flags: RigFlags): Promise<void> {
  const { startRig } = await import('../rig');
  const rig = await startRig({
    ports: { witsml: flags.witsmlPort, plc: flags.plcPort, control: flags.controlPort },
    password: process.env.DRILLOPS_RIG_PASSWORD || undefined,
    replay: await loadReplay(flags),
    historyMs: flags.history * MINUTE_MS,
    seed: flags.seed,
  });
  const stopped = runUntilStopped(rig.close);
  const { username, password } = rig.store.feed;
  console.log(
    [
      'Simulated rig. Press Ctrl-C to stop.',
      `  Control page  ${rig.controlUrl}`,
      `  WITSML store  ${rig.witsmlUrl}  (user ${username}, password ${password})`,
      `  Choke PLC     ${rig.plc.host}:${rig.plc.port}  (Modbus TCP, the register map that the app suggests)`,
    ].join('\n'),
  );
  await stopped;
}

export function addRigCommand(program: Command): void {
  const parsePort = parseWholeUpTo(MAX_PORT);
  addReplayOptions(program.command('rig'))
    .description('Run a simulated rig on loopback: a WITSML store, a choke PLC and their control page.')
    .option('--witsml-port <port>', "the store's port; 0 takes any free one", parsePort, DEFAULT_PORTS.witsml)
    .option('--plc-port <port>', "the PLC's port", parsePort, DEFAULT_PORTS.plc)
    .option('--control-port <port>', "the control page's port", parsePort, DEFAULT_PORTS.control)
    .option(
      '--history <minutes>',
      'simulated drilling before now',
      parseWholeUpTo(MAX_HISTORY_MINUTES),
      DEFAULT_HISTORY_MINUTES,
    )
    .option('--seed <n>', "the sensors' noise", parseWholeUpTo(2 ** 31 - 1), 1)
    .addHelpText('after', "\nDRILLOPS_RIG_PASSWORD sets the store's password, which is otherwise generated.")
    .action(runRig);
}
