import type { FormikErrors, FormikHelpers } from 'formik';
import { useState, type ReactElement } from 'react';
import { NO_INPUTS, type Downhole, type SourcedValue, type TypedInputs } from '@domain/hydraulics';
import { formatNumber, parseNumber } from '@domain/numbers';
import { inputsIdOf, type WellInputs } from '@domain/records/monitoring';
import { FieldRow, Form, FormDialog, NumberField, Text } from '@/components/ui';
import { useRecord, useRecordWriter } from '@/hooks/records';
import { RecordError } from '@/services/records/write';

type InputName = keyof TypedInputs;
type Texts = Record<InputName, string>;

const NAMES = Object.keys(NO_INPUTS) as InputName[];

interface InputsDialogProps {
  wellId: string;
  downhole: Downhole;
  onClose: () => void;
}

export function InputsDialog(props: InputsDialogProps): ReactElement | null {
  const { data: saved } = useRecord('wellInputs', inputsIdOf(props.wellId));
  return saved === undefined ? null : <InputsForm {...props} saved={saved} />;
}

function InputsForm({
  wellId,
  downhole,
  onClose,
  saved,
}: InputsDialogProps & { saved: WellInputs | null }): ReactElement {
  const { save } = useRecordWriter();
  // Saving over the version that was opened lets somebody else's change meanwhile be noticed.
  const [opened] = useState(saved ?? { id: inputsIdOf(wellId), wellId, ...NO_INPUTS });
  const initialValues = Object.fromEntries(NAMES.map((name) => [name, String(opened[name] ?? '')])) as Texts;

  async function submit(texts: Texts, { setErrors }: FormikHelpers<Texts>): Promise<false | void> {
    try {
      await save('wellInputs', { ...opened, ...parseInputs(texts).inputs });
    } catch (error) {
      if (!(error instanceof RecordError) || !NAMES.some((name) => name in error.fieldErrors)) throw error;
      setErrors(error.fieldErrors);
      return false;
    }
    onClose();
  }

  return (
    <Form initialValues={initialValues} validate={(texts) => parseInputs(texts).errors} onSubmit={submit}>
      <FormDialog title="Pressure window inputs" submitLabel="Save inputs" onClose={onClose}>
        <Text color="secondary">Enter what the feed lacks. A value that the feed sends is used instead.</Text>
        <FieldRow>
          <NumberField
            name="mudWeightPpg"
            label="Mud weight"
            unit="ppg"
            hint={describeFed(downhole.mudWeightPpg, 2)}
          />
          <NumberField
            name="tvdFt"
            label="True vertical depth"
            unit="ft"
            hint={describeFed(downhole.tvdFt, 0)}
          />
        </FieldRow>
        <FieldRow>
          <NumberField name="frictionPsi" label="Annular friction" unit="psi" />
          <NumberField name="frictionFlowGpm" label="At pump rate" unit="gpm" />
        </FieldRow>
      </FormDialog>
    </Form>
  );
}

/** An empty field is an input that is not known. */
function parseInputs(texts: Texts): { inputs: TypedInputs; errors: FormikErrors<Texts> } {
  const inputs = { ...NO_INPUTS };
  const errors: FormikErrors<Texts> = {};
  for (const name of NAMES) {
    if (texts[name].trim() === '') continue;
    const { value, error } = parseNumber(texts[name]);
    if (error === undefined) inputs[name] = value;
    else errors[name] = error;
  }
  return { inputs, errors };
}

function describeFed(input: SourcedValue | null, decimals: number): string | undefined {
  if (input?.source !== 'feed') return undefined;
  return `The feed ${input.staleFrom === undefined ? 'sends' : 'last sent'} ${formatNumber(input.value, decimals)}.`;
}
