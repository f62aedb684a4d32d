import { createTestDatabase, wellFields } from '../../tests/support/server';
import { waitUntil } from '../../tests/support/wait';
import { DEFAULT_CONFIG } from '../config';
import { openContext } from '../start';
import { requireLease } from './leases';
import { writeRecords } from './records';
import { superviseWells } from './supervisor';

test('nodes share the monitored wells, one node to a well, and an old lease is fenced off', async () => {
  const ctx = await openContext({
    ...DEFAULT_CONFIG,
    logLevel: 'silent',
    databaseUrl: await createTestDatabase(),
  });
  const wells = ['drilling', 'planning', 'completed'].map((status) => wellFields({ status }));
  await writeRecords(ctx, 'org', async (batch) => {
    for (const well of wells) await batch.put('well', well);
  });
  for (const [port, { id }] of wells.entries()) {
    await ctx.db
      .insertInto('plcs')
      .values({ wellId: id, orgId: 'org', settings: '{}', address: '127.0.0.1', port, revision: '1' })
      .execute();
  }

  const running = new Map();
  const watchAs = (node) => async (_, lease) => {
    expect(running.has(lease.wellId)).toBe(false);
    running.set(lease.wellId, { node, lease });
    return () => void running.delete(lease.wellId);
  };
  const listOwners = () =>
    [...running.values()]
      .map(({ node }) => node)
      .sort()
      .join();

  const stopA = await superviseWells(ctx, [watchAs('a')]);
  const leases = [...running.values()].map(({ lease }) => lease);
  expect(listOwners()).toBe('a,a');
  const stopB = await superviseWells(ctx, [watchAs('b')]);
  await waitUntil(() => listOwners() === 'a,b');
  await stopA();
  await waitUntil(() => listOwners() === 'b,b');

  for (const lease of leases) await expect(requireLease(ctx.db, lease)).rejects.toThrow('taken over');
  for (const { lease } of running.values()) await requireLease(ctx.db, lease);
  await stopB();
  await ctx.close();
});
