import type { ChokeStatus } from '@domain/choke/status';
import type { Actor } from '@domain/permissions';
import type { ChokeClientMessage, ChokeNotice } from '@domain/protocol/choke';

export interface ChokeEvents {
  /** From a socket on any node to the node that owns the well. */
  chokeRequest: { actor: Actor; request: ChokeClientMessage };
  chokeStatus: { wellId: string; status: ChokeStatus };
  /** Asks the owner for a status now, because a tablet has just opened the well. */
  chokeStatusWanted: { wellId: string };
  chokeNotice: { memberId: string; notice: ChokeNotice };
  /** Repeated while these operators have a socket open. Control lapses without it. */
  operatorsPresent: { memberIds: string[] };
}
