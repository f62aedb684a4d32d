import { SECOND_MS } from '@domain/dates';
import { can } from '@domain/permissions';
import { chokeRequestSchema, controlRequestSchema, type ChokeClientMessage } from '@domain/protocol/choke';
import type { Context } from '../context';
import { findPlc } from '../db/plcs';
import { HttpError } from '../errors';
import type { Audience } from './audience';
import { defineHandler, type Peer, type SocketPart } from './peer';

const PRESENCE_MS = 5 * SECOND_MS;

/** Passes requests to whichever node owns the well, and its answers back. Nothing is judged or kept here. */
export function attachChoke(ctx: Context, audience: Audience): SocketPart {
  const { bus } = ctx;
  const operators = new Set<Peer>();

  function forward(peer: Peer, request: ChokeClientMessage): void {
    if (!peer.wells.has(request.wellId))
      throw new HttpError(409, 'notFollowing', "Open the well's Live tab first.");
    bus.publish('chokeRequest', { actor: peer.actor, request });
  }

  function announce(peers: Iterable<Peer>): void {
    const memberIds = Array.from(peers, ({ actor }) => actor.memberId);
    if (memberIds.length > 0) bus.publish('operatorsPresent', { memberIds });
  }

  async function greet(wellId: string, peers: Peer[]): Promise<void> {
    const orgId = peers[0]?.actor.orgId;
    if (!orgId) return;
    if (await findPlc(ctx.db, orgId, wellId)) bus.publish('chokeStatusWanted', { wellId });
    else for (const peer of peers) peer.send({ type: 'chokeUnconnected', wellId });
  }

  const timer = setInterval(() => announce(operators), PRESENCE_MS);
  const unsubscribes = [
    bus.subscribe('chokeStatus', ({ wellId, status }) =>
      audience.toWell(wellId, { type: 'chokeStatus', status }),
    ),
    bus.subscribe('chokeNotice', ({ memberId, notice }) => audience.toMember(memberId, notice)),
    bus.subscribe(
      'rigSettings',
      ({ wellId, part }) => part === 'plc' && greet(wellId, [...audience.byWell.get(wellId)]),
    ),
  ];

  return {
    handlers: {
      choke: defineHandler({
        permission: 'sendSetpoints',
        schema: chokeRequestSchema,
        handle: forward,
        refuse: ({ wellId, commandId }, reason) => ({
          type: 'rejected',
          wellId: typeof wellId === 'string' ? wellId : '',
          commandId: typeof commandId === 'string' ? commandId : '',
          reason,
        }),
      }),
      chokeControl: defineHandler({
        permission: 'sendSetpoints',
        schema: controlRequestSchema,
        handle: forward,
        refuse: ({ wellId }, reason) =>
          typeof wellId === 'string' ? { type: 'controlRefused', wellId, reason } : null,
      }),
    },
    onOpen(peer) {
      if (!can(peer.actor.role, 'sendSetpoints')) return;
      operators.add(peer);
      announce([peer]);
    },
    onFollow(peer, wellId) {
      greet(wellId, [peer]).catch((err: unknown) =>
        ctx.log.warn({ err, wellId }, "Could not look up a well's PLC"),
      );
    },
    onClose(peer) {
      // The holder's minute starts now, not at the last announcement.
      if (operators.delete(peer)) announce([peer]);
    },
    stop() {
      clearInterval(timer);
      for (const unsubscribe of unsubscribes) unsubscribe();
    },
  };
}
