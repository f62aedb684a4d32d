import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function costRoutes(app: FastifyInstance, ctx: Context): void {}
