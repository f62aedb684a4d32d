import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

// SEAM
export function authRoutes(app: FastifyInstance, ctx: Context): void {}
