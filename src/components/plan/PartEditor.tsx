import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { draftRow, PART_COLUMNS, type DesignDraft, type Part, type RowDraft } from '@domain/drafts/plans';
import {
  Button,
  Card,
  FieldRow,
  IconButton,
  NumberField,
  RemoveRowButton,
  Row,
  Text,
  TextField,
} from '@/components/ui';

const FIELD_WIDTH = 140;

export const PART_WORDS: Record<Part, { title: string; row: string; hint: string }> = {
  formations: {
    title: 'Formations',
    row: 'Formation',
    hint: 'From the top down. Gradients are equivalent mud weights.',
  },
  casings: {
    title: 'Casing',
    row: 'String',
    hint: 'From the outermost string inward. A size can be typed as 9 5/8.',
  },
  mudProgram: {
    title: 'Mud program',
    row: 'Interval',
    hint: 'From the top down. Intervals may share a boundary.',
  },
};

/** The rows of one table of the plan, in the wizard's form. */
export function PartEditor({ part }: { part: Part }): ReactElement {
  const { values, setFieldValue } = useFormikContext<DesignDraft>();
  const rows = values[part];
  const words = PART_WORDS[part];
  const noun = words.row.toLowerCase();

  const setRows = (next: RowDraft[]): void => void setFieldValue(part, next);
  const insertAt = (index: number): void =>
    setRows([...rows.slice(0, index), draftRow(part), ...rows.slice(index)]);

  return (
    <>
      <Text color="secondary">{words.hint}</Text>
      {rows.map((row, index) => (
        <Card
          key={index}
          testID="plan-row"
          title={`${words.row} ${index + 1}`}
          aside={
            <Row gap="none">
              <IconButton
                icon="table-row-plus-before"
                label={`Insert above ${noun} ${index + 1}`}
                onPress={() => insertAt(index)}
              />
              <RemoveRowButton
                name={`${noun} ${index + 1}`}
                typed={Object.values(row)}
                onRemove={() => setRows(rows.filter((_, other) => other !== index))}
              />
            </Row>
          }
        >
          <FieldRow minWidth={FIELD_WIDTH}>
            {PART_COLUMNS[part].map(({ key, label, unit }) => {
              const name = `${part}[${index}].${key}`;
              return unit ? (
                <NumberField key={key} name={name} label={label} unit={unit} punctuation={unit === 'in'} />
              ) : (
                <TextField key={key} name={name} label={label} />
              );
            })}
          </FieldRow>
        </Card>
      ))}
      <Row>
        <Button kind="tint" icon="plus" label={`Add ${noun}`} onPress={() => insertAt(rows.length)} />
      </Row>
    </>
  );
}
