export interface AccessEvents {
  /** A member's tokens and sockets end: those of one session, or all of them. */
  revoked: { memberId: string; sessionId: string | null };
}
