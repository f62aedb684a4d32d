import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function feedRoutes(app: FastifyInstance, ctx: Context): void {}
