import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function liveRoutes(app: FastifyInstance, ctx: Context): void {}
