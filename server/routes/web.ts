import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function webRoutes(app: FastifyInstance, ctx: Context): void {}
