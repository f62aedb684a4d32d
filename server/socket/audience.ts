import type { ServerMessage } from '@domain/protocol/live';
import { encodeMessage, type Peer } from './peer';

/** Peers by a key. A key with no peers takes no memory. */
export interface PeerIndex {
  add(key: string, peer: Peer): void;
  delete(key: string, peer: Peer): void;
  get(key: string): ReadonlySet<Peer>;
  keys(): Iterable<string>;
}

/** Who is connected to this node. */
export interface Audience {
  byOrg: PeerIndex;
  byMember: PeerIndex;
  byWell: PeerIndex;
  toWell(wellId: string, message: ServerMessage): void;
  toMember(memberId: string, message: ServerMessage): void;
}

const NOBODY: ReadonlySet<Peer> = new Set();

export function createPeerIndex(): PeerIndex {
  const sets = new Map<string, Set<Peer>>();
  return {
    add: (key, peer) => void sets.set(key, (sets.get(key) ?? new Set<Peer>()).add(peer)),
    delete(key, peer) {
      const peers = sets.get(key);
      if (peers?.delete(peer) && peers.size === 0) sets.delete(key);
    },
    get: (key) => sets.get(key) ?? NOBODY,
    keys: () => sets.keys(),
  };
}

/** Encodes the message once, and not at all if nobody is listening. */
export function broadcast(peers: Iterable<Peer>, message: ServerMessage): void {
  let bytes: Buffer | undefined;
  for (const peer of peers) peer.sendEncoded((bytes ??= encodeMessage(message)));
}

export function createAudience(): Audience {
  const byMember = createPeerIndex();
  const byWell = createPeerIndex();
  return {
    byOrg: createPeerIndex(),
    byMember,
    byWell,
    toWell: (wellId, message) => broadcast(byWell.get(wellId), message),
    toMember: (memberId, message) => broadcast(byMember.get(memberId), message),
  };
}
