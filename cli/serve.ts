import type { Command } from 'commander';

// SEAM
export function addServeCommands(program: Command): void {}
