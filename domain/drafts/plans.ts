import { findDesignProblems } from '../plans/design';
import { findProblems } from '../records/decide';
import { designSchema, type Design } from '../records/plans';
import { createDraftReader, type DraftResult } from './reader';

export type Part = 'formations' | 'casings' | 'mudProgram';

export interface Column {
  key: string;
  label: string;
  /** Absent for text. */
  unit?: 'ft TVD' | 'ppg' | 'in' | 'lb/ft';
}

/** The columns of each table in the wizard, which its forms and its review both show. */
export const PART_COLUMNS: Record<Part, Column[]> = {
  formations: [
    { key: 'name', label: 'Formation' },
    { key: 'topFt', label: 'Top', unit: 'ft TVD' },
    { key: 'porePpg', label: 'Pore gradient', unit: 'ppg' },
    { key: 'fracPpg', label: 'Fracture gradient', unit: 'ppg' },
  ],
  casings: [
    { key: 'string', label: 'String' },
    { key: 'sizeIn', label: 'Size', unit: 'in' },
    { key: 'weightLbPerFt', label: 'Weight', unit: 'lb/ft' },
    { key: 'grade', label: 'Grade' },
    { key: 'setDepthFt', label: 'Set depth', unit: 'ft TVD' },
  ],
  mudProgram: [
    { key: 'topFt', label: 'Top', unit: 'ft TVD' },
    { key: 'bottomFt', label: 'Bottom', unit: 'ft TVD' },
    { key: 'mudType', label: 'Mud type' },
    { key: 'minPpg', label: 'Lowest density', unit: 'ppg' },
    { key: 'maxPpg', label: 'Highest density', unit: 'ppg' },
  ],
};

export const PARTS = Object.keys(PART_COLUMNS) as Part[];

export type RowDraft = Record<string, string>;
export type DesignDraft = Record<Part, RowDraft[]> & { maxSurfacePsi: string };

export function draftRow(part: Part): RowDraft {
  return Object.fromEntries(PART_COLUMNS[part].map(({ key }) => [key, '']));
}

function mapParts<T>(make: (part: Part) => T): Record<Part, T> {
  return { formations: make('formations'), casings: make('casings'), mudProgram: make('mudProgram') };
}

/** An empty table starts with one blank row to type into. */
export function toDesignDraft(design: Design): DesignDraft {
  const toText = (row: object): RowDraft =>
    Object.fromEntries(Object.entries(row).map(([key, value]) => [key, String(value)]));
  const parts = mapParts((part) => (design[part].length > 0 ? design[part].map(toText) : [draftRow(part)]));
  return { ...parts, maxSurfacePsi: String(design.maxSurfacePsi ?? '') };
}

/** Blank rows at the end of a table are left out. */
export function readDesignDraft(draft: DesignDraft): DraftResult<Design> {
  const reader = createDraftReader();

  function readRow(part: Part, row: RowDraft, index: number): object {
    const cells = PART_COLUMNS[part].map(({ key, unit }) => {
      const text = row[key] ?? '';
      const read = unit === 'in' ? reader.inches : reader.number;
      return [key, unit ? read(`${part}[${index}].${key}`, text) : text.trim()];
    });
    return Object.fromEntries(cells) as object;
  }

  const parts = mapParts((part) => {
    const filled = draft[part].map((row) => Object.values(row).join('').trim() !== '');
    return draft[part].slice(0, filled.lastIndexOf(true) + 1).map((row, index) => readRow(part, row, index));
  });
  const maxSurfacePsi =
    draft.maxSurfacePsi.trim() === '' ? null : reader.number('maxSurfacePsi', draft.maxSurfacePsi);
  const value = { ...parts, maxSurfacePsi } as Design;
  return {
    value,
    problems: [...reader.problems, ...findProblems(designSchema, value), ...findDesignProblems(value)],
  };
}
