import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function socketRoutes(app: FastifyInstance, ctx: Context): void {}
