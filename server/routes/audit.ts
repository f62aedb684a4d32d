import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function auditRoutes(app: FastifyInstance, ctx: Context): void {}
