import { writeCsv } from '../csv';
import { countOf, formatNumber, NO_VALUE } from '../numbers';

export type ReportFormat = 'csv' | 'text';

export interface Figure {
  value: number;
  decimals: number;
}

/** Null is a value that is missing or would divide by zero. */
export type Cell = string | Figure | null;

export interface ReportSection {
  title: string;
  columns: string[];
  rows: Cell[][];
  note?: string;
  /** In formatted text, prints each row as a block of "column: value" lines, for rows too wide to align. */
  asBlocks?: boolean;
}

export interface ReportDocument {
  title: string;
  /** Without an extension. */
  fileName: string;
  notes: string[];
  sections: ReportSection[];
}

export interface ReportFile {
  name: string;
  mimeType: string;
  content: string;
}

const COLUMN_GAP = '  ';

export function toFigure(value: number | null, decimals = 0): Figure | null {
  return value === null ? null : { value, decimals };
}

function isFigure(cell: Cell | undefined): cell is Figure {
  return typeof cell === 'object' && cell !== null;
}

export function formatCell(cell: Cell): string {
  return isFigure(cell) ? formatNumber(cell.value, cell.decimals) : (cell ?? NO_VALUE);
}

export function isNumericColumn({ rows }: ReportSection, index: number): boolean {
  return rows.some((row) => isFigure(row[index]));
}

/** For a preview: cuts each section to its first rows, and says how many more the file has. */
export function shortenReport(document: ReportDocument, maxRows: number): ReportDocument {
  const sections = document.sections.map((section) => {
    const more = section.rows.length - maxRows;
    if (more <= 0) return section;
    const note = `The file has ${countOf(more, 'more row')}. ${section.note ?? ''}`.trim();
    return { ...section, rows: section.rows.slice(0, maxRows), note };
  });
  return { ...document, sections };
}

// ─── CSV ───

function toCsvValue(cell: Cell): string | number | null {
  return isFigure(cell) ? Number(cell.value.toFixed(cell.decimals)) : cell;
}

function renderCsv({ title, notes, sections }: ReportDocument): string {
  const rows: Cell[][] = [
    [title],
    ...notes.map((note) => [note]),
    ...sections.flatMap((section) => [
      [],
      [section.title],
      section.columns,
      ...section.rows,
      ...(section.note ? [[section.note]] : []),
    ]),
  ];
  // Strict readers refuse a file whose rows differ in length.
  const length = Math.max(...sections.map((section) => section.columns.length));
  return writeCsv(rows.map((row) => Array.from({ length }, (_, index) => toCsvValue(row[index] ?? null))));
}

// ─── Formatted text ───

function alignTable(section: ReportSection): string[] {
  const { columns, rows } = section;
  const lines = [columns, ...rows.map((row) => row.map(formatCell))];
  const layout = columns.map((_, index) => ({
    width: lines.reduce((widest, line) => Math.max(widest, line[index]?.length ?? 0), 0),
    isNumeric: isNumericColumn(section, index),
  }));
  return lines.map((line) =>
    layout
      .map(({ width, isNumeric }, index) => {
        const text = line[index] ?? '';
        return isNumeric ? text.padStart(width) : text.padEnd(width);
      })
      .join(COLUMN_GAP)
      .trimEnd(),
  );
}

function listBlocks({ columns, rows }: ReportSection): string[] {
  const blocks = rows.map((row) =>
    row.flatMap((cell, index) => (cell === '' ? [] : [`${columns[index]}: ${formatCell(cell)}`])).join('\n'),
  );
  return [blocks.join('\n\n')];
}

function renderTextSection(section: ReportSection): string {
  const { title, rows, note, asBlocks } = section;
  const body = rows.length === 0 ? ['None'] : (asBlocks ? listBlocks : alignTable)(section);
  return [title, '-'.repeat(title.length), ...body, ...(note ? ['', note] : [])].join('\n');
}

function renderText({ title, notes, sections }: ReportDocument): string {
  const heading = [title, '='.repeat(title.length), ...notes].join('\n');
  return `${[heading, ...sections.map(renderTextSection)].join('\n\n')}\n`;
}

// ─── Files ───

export function renderReport(document: ReportDocument, format: ReportFormat): ReportFile {
  return format === 'csv'
    ? { name: `${document.fileName}.csv`, mimeType: 'text/csv', content: renderCsv(document) }
    : { name: `${document.fileName}.txt`, mimeType: 'text/plain', content: renderText(document) };
}
