import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function safetyRoutes(app: FastifyInstance, ctx: Context): void {}
