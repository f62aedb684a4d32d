import type { Command } from 'commander';

// SEAM
export function addVerifyCommand(program: Command): void {}
