import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function teamRoutes(app: FastifyInstance, ctx: Context): void {}
