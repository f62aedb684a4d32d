import type { Context, Stop } from '../../context';

// SEAM
export async function startSealing(ctx: Context): Promise<Stop> {
  return () => {};
}
