import { parse, type Options } from 'csv-parse/sync';
import { formatNumber } from '@domain/numbers';
import { WitsmlError } from './errors';

export interface Line {
  number: number;
  cells: string[];
}

const MAX_LINE_LENGTH = 200_000;
const MAX_LINES = 2_000_000;
/** No name, time or number is longer, so a longer cell is a remark whose end can go. */
const MAX_CELL_LENGTH = 200;
const NEEDS_CLEANING = /[^ -~]|^ | $/;

function cleanCell(cell: string): string {
  return cell.length > MAX_CELL_LENGTH || NEEDS_CLEANING.test(cell)
    ? cell.trim().slice(0, MAX_CELL_LENGTH).normalize('NFKC')
    : cell;
}

function addLine(lines: Line[], record: string[], number: number): null {
  const cells = record.map(cleanCell);
  if (cells.some((cell) => cell !== '')) lines.push({ number, cells });
  return null;
}

function parseLines(text: string, delimiter: string, options: Options = {}): Line[] {
  const lines: Line[] = [];
  try {
    parse(text, {
      ...options,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_LINE_LENGTH,
      on_record: (record: string[], { lines: number }) => addLine(lines, record, number),
    });
  } catch (error) {
    throw new WitsmlError('unreadable', `The file is malformed CSV. ${(error as Error).message}`);
  }
  return lines;
}

/** Those of the first lines that hold anything and are well-formed under this delimiter. */
export function splitTopLines(text: string, delimiter: string, count: number): Line[] {
  return parseLines(text.slice(0, MAX_LINE_LENGTH), delimiter, {
    to_line: count,
    skip_records_with_error: true,
  });
}

/** Every line that holds anything. */
export function splitLines(text: string, delimiter: string): Line[] {
  const texts = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (texts.length > MAX_LINES) {
    throw new WitsmlError(
      'tooLarge',
      `The file has more than ${formatNumber(MAX_LINES)} lines. Export a shorter time range.`,
    );
  }
  // The parser is many times slower than a split, which does the same for short lines after the last quote.
  const parsedCount = texts.findLastIndex((line) => line.includes('"') || line.length > MAX_LINE_LENGTH) + 1;
  const lines = parseLines(texts.slice(0, parsedCount).join('\n'), delimiter);
  for (let index = parsedCount; index < texts.length; index += 1)
    addLine(lines, texts[index]?.split(delimiter) ?? [], index + 1);
  return lines;
}
