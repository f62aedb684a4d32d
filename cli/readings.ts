import type { Command } from 'commander';

// SEAM
export function addReadingsCommand(program: Command): void {}
