import type { Command } from 'commander';

// SEAM
export function addRigCommand(program: Command): void {}
