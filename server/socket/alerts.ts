import type { DetectionStatus } from '@domain/alerts/status';
import type { Context } from '../context';
import { broadcast, type Audience } from './audience';
import type { SocketPart } from './peer';

/** Every role may see alerts, so each goes to the whole organization. */
export function attachAlerts({ bus }: Context, audience: Audience): SocketPart {
  const statuses = new Map<string, DetectionStatus>();
  const unsubscribes = [
    bus.subscribe('alert', ({ orgId, alert }) =>
      broadcast(audience.byOrg.get(orgId), { type: 'alert', alert }),
    ),
    bus.subscribe('detection', ({ wellId, status }) => {
      statuses.set(wellId, status);
      audience.toWell(wellId, { type: 'detection', wellId, status });
    }),
  ];

  return {
    handlers: {},
    onFollow(peer, wellId) {
      const status = statuses.get(wellId);
      if (status) peer.send({ type: 'detection', wellId, status });
    },
    stop: () => unsubscribes.forEach((unsubscribe) => unsubscribe()),
  };
}
