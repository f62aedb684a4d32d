import type { ControlRequest } from '../protocol/choke';
import type { Control, Person } from './status';

export type ControlDecision = { control: Control | null; refusal?: undefined } | { refusal: string };

/** Taking over names the holder that the operator saw, so it can never displace someone they did not see. */
export function decideControl(
  current: Control | null,
  asker: Person,
  { action, fromMemberId }: Pick<ControlRequest, 'action' | 'fromMemberId'>,
  now: number,
): ControlDecision {
  if (current?.memberId === asker.memberId) return { control: action === 'release' ? null : current };
  if (action === 'release') return { refusal: 'You do not have control.' };
  if (!current) return { control: { ...asker, since: now, takenFrom: null } };
  if (action !== 'takeOver' || fromMemberId !== current.memberId) {
    return { refusal: `${current.name} has control now. Take over if you need it.` };
  }
  return { control: { ...asker, since: now, takenFrom: { memberId: current.memberId, name: current.name } } };
}
