import { formatNumber, parseNumber, type Parsed } from '../numbers';

/** "320" or "412.3": a setpoint has at most one decimal. */
export function formatPsi(psi: number | null): string {
  return formatNumber(psi, psi !== null && Math.round(psi * 10) % 10 !== 0 ? 1 : 0);
}

export function roundPsi(psi: number): number {
  return Math.round(psi * 10) / 10;
}

export function parseSetpoint(text: string): Parsed<number> {
  const typed = text.trim();
  if (typed === '') return { error: 'Enter a setpoint in psi.' };
  if (/^[-−]/.test(typed)) return { error: 'A setpoint cannot be negative.' };
  if (typed.startsWith('+')) {
    return { error: `"${typed}" could be a setpoint or a change. Enter the new setpoint itself.` };
  }
  // Much of the world writes one thousand five hundred as 1.500.
  if (/^\d+\.\d{3}$/.test(typed)) {
    return {
      error: `"${typed}" could mean two things. Enter it with no thousands mark and one decimal at most.`,
    };
  }
  const parsed = parseNumber(typed);
  if (parsed.error === undefined && parsed.value !== roundPsi(parsed.value)) {
    return { error: 'A setpoint can have one decimal at most.' };
  }
  return parsed;
}
