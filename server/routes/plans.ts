import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function planRoutes(app: FastifyInstance, ctx: Context): void {}
