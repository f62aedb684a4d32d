import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function alertRoutes(app: FastifyInstance, ctx: Context): void {}
