import type { Command } from 'commander';

// SEAM
export function addAlertsCommand(program: Command): void {}
