import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

const config = { permission: 'public' } as const;

export function healthRoutes(app: FastifyInstance, ctx: Context): void {
  app.get('/health', { config, schema: { summary: 'Answer while the process runs' } }, () => ({
    status: 'ok',
    simulated: ctx.config.simulated,
    time: ctx.now(),
  }));

  app.get('/ready', { config, schema: { summary: 'Answer while the database does' } }, async () => {
    await ctx.db.selectFrom('nodes').select('id').limit(1).execute();
    return { status: 'ready' };
  });
}
