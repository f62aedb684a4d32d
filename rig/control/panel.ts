import { formatNumber, parseNumber } from '@domain/numbers';
import { FAULT_NAMES, FAULTS, type WellSimulator } from '../model';
import type { PlcBehaviour, RigPlc } from '../plc';
import type { Sample } from '../store';
import type { Gauge, RigAction } from './server';

export interface FeedSwitch {
  isStopped(): boolean;
  setStopped(isStopped: boolean): void;
}

const BEHAVIOURS: Record<Exclude<PlcBehaviour, 'apply'>, string> = {
  refuse: 'Refuse setpoints',
  withhold: 'Withhold ack',
  late: 'Ack late',
  loseReply: 'Lose the reply to a write',
  silent: 'Stop answering',
};

function defineSwitch(
  action: Pick<RigAction, 'id' | 'group' | 'label'>,
  isOn: () => boolean,
  set: (isOn: boolean) => void,
): RigAction {
  return { ...action, isOn, run: () => set(!isOn()) };
}

export function listWellActions(well: WellSimulator): RigAction[] {
  const connection: RigAction = {
    id: 'connection',
    group: 'Well',
    label: 'Start a connection',
    run() {
      if (well.isConnecting()) throw new Error('A connection is already under way.');
      well.startConnection();
      return 'The pumps are stepping down.';
    },
  };
  const faults = FAULT_NAMES.map((fault) =>
    defineSwitch(
      { id: fault, group: 'Well', label: FAULTS[fault].label },
      () => well.listFaults().includes(fault),
      (isOn) => (isOn ? well.injectFault(fault) : well.clearFault(fault)),
    ),
  );
  return [connection, ...faults];
}

export function listFeedActions(feed: FeedSwitch): RigAction[] {
  return [
    defineSwitch(
      { id: 'stopFeed', group: 'WITSML feed', label: 'Stop the feed' },
      feed.isStopped,
      feed.setStopped,
    ),
  ];
}

export function listPlcActions(plc: RigPlc): RigAction[] {
  const behaviours = (Object.keys(BEHAVIOURS) as (keyof typeof BEHAVIOURS)[]).map((id) =>
    defineSwitch(
      { id, group: 'Choke PLC', label: BEHAVIOURS[id] },
      () => plc.getState().behaviour === id,
      (isOn) => plc.setBehaviour(isOn ? id : 'apply'),
    ),
  );
  const group = "The rig's own panel";
  return [
    ...behaviours,
    { id: 'restartPlc', group: 'Choke PLC', label: 'Restart the PLC', run: plc.restart },
    defineSwitch({ id: 'local', group, label: 'Local mode' }, () => plc.getState().isLocal, plc.setLocal),
    {
      id: 'panelSetpoint',
      group,
      label: 'Set at the panel',
      inputLabel: 'Panel setpoint',
      run(input) {
        const { value, error } = parseNumber(input);
        if (error !== undefined) throw new Error(error);
        plc.setPanelSetpoint(value);
      },
    },
  ];
}

export function readGauges(plc: RigPlc, sample: Sample | null): Gauge[] {
  const { activePsi, positionPct, isLocal } = plc.getState();
  return [
    { label: 'PLC setpoint', value: `${formatNumber(activePsi, 1)} psi` },
    { label: 'Choke', value: `${formatNumber(positionPct)}% · ${isLocal ? 'local' : 'remote'}` },
    { label: 'Back pressure', value: `${formatNumber(sample?.sbpPsi)} psi` },
    { label: 'Standpipe', value: `${formatNumber(sample?.sppPsi)} psi` },
    {
      label: 'In · out, gpm',
      value: `${formatNumber(sample?.flowInGpm)} · ${formatNumber(sample?.flowOutGpm)}`,
    },
    { label: 'Writes received', value: formatNumber(plc.listWrites().length) },
  ];
}
