import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function chokeRoutes(app: FastifyInstance, ctx: Context): void {}
