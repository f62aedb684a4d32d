import { countDecimals, parseMoney, toMajorUnits } from '../money';
import { formatNumber, parseInches, parseNumber, type Parsed } from '../numbers';
import { findProblems } from '../records/decide';
import { invalid, type Problem } from '../records/definition';
import { definitionOf, type Entity, type Fields } from '../records/registry';

// A draft is a record as a form holds it, with every number still the text that was typed.

/** The value is whole only when there are no problems. */
export interface DraftResult<T> {
  value: T;
  problems: Problem[];
}

/** Reads a draft's fields. One that cannot be read gives 0 and adds a problem under its path. */
export interface DraftReader {
  problems: Problem[];
  number(path: string, text: string): number;
  inches(path: string, text: string): number;
  money(path: string, text: string, currency: string): number;
  /** Adds what the record's own schema refuses, so that no rule is declared a second time for the form. */
  check<E extends Entity>(entity: E, record: Fields<E>, toPath?: (field: string) => string): void;
}

export function createDraftReader(): DraftReader {
  const problems: Problem[] = [];
  function take(path: string, { value, error }: Parsed<number>): number {
    if (error !== undefined) problems.push(invalid(error, path));
    return value ?? 0;
  }
  return {
    problems,
    number: (path, text) => take(path, parseNumber(text)),
    inches: (path, text) => take(path, parseInches(text)),
    money: (path, text, currency) => take(path, parseMoney(text, currency)),
    check(entity, record, toPath = (field) => field) {
      const found = findProblems(definitionOf(entity).schema, record);
      problems.push(...found.map((problem) => ({ ...problem, field: toPath(problem.field ?? '') })));
    },
  };
}

/** For fields that may be left empty. */
export function orZero(text: string): string {
  return text.trim() === '' ? '0' : text;
}

/** An amount as it would be typed: "40,000", and nothing for zero. */
export function toMoneyText(minorUnits: number, currency: string): string {
  const amount = toMajorUnits(minorUnits, currency);
  return amount === 0 ? '' : formatNumber(amount, Number.isInteger(amount) ? 0 : countDecimals(currency));
}
