import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { sumBy } from '@domain/costs/totals';
import { draftSection, readWellDraft, type WellDraft } from '@domain/drafts/wells';
import { formatMoney } from '@domain/money';
import { WELL_STATUS_LABELS } from '@domain/records/wells';
import { CategoryFields } from '@/components/drafts/CategoryFields';
import { toOptions } from '@/components/drafts/options';
import {
  Button,
  Card,
  ChipsField,
  Column,
  DateField,
  Divider,
  FieldRow,
  NumberField,
  RemoveRowButton,
  SectionLabel,
  Text,
  TextField,
} from '@/components/ui';
import { createId } from '@/services/ids';

export function WellFields(): ReactElement {
  const { values, initialValues, setFieldValue } = useFormikContext<WellDraft>();
  const { value: setup, problems } = readWellDraft(values);
  const { currency, afeTotal } = setup.well;
  const statuses = toOptions(WELL_STATUS_LABELS).filter(
    ({ value }) => value !== 'archived' || initialValues.status === 'archived',
  );
  const setSections = (sections: WellDraft['sections']): void => void setFieldValue('sections', sections);

  function describeShare(allotted: number): string {
    const isKnown =
      allotted > 0 && !problems.some(({ field }) => field === 'currency' || field === 'afeTotal');
    return isKnown
      ? `${formatMoney(allotted, currency)} of ${formatMoney(afeTotal, currency)} AFE`
      : 'Optional';
  }

  return (
    <>
      <Card title="Well">
        <TextField name="name" label="Name" />
        <FieldRow>
          <TextField name="field" label="Field" />
          <TextField name="rig" label="Rig" />
        </FieldRow>
        <FieldRow>
          <DateField name="spudDate" label="Spud date" />
          <NumberField name="plannedTdFt" label="Planned TD" unit="ft" />
        </FieldRow>
        <FieldRow>
          <NumberField name="afeTotal" label="AFE total" unit={currency} />
          <TextField
            name="currency"
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
          />
        </FieldRow>
        <TextField
          name="timeZone"
          label="Time zone"
          autoCapitalize="none"
          autoCorrect={false}
          hint="At the rig, such as America/Chicago."
        />
        <ChipsField
          name="status"
          label="Status"
          options={statuses}
          hint="Completed and archived wells are not monitored: their live data and alerts stop."
        />
      </Card>

      <Card
        title="Hole sections"
        aside={
          <Text variant="caption">{describeShare(sumBy(setup.sections, ({ afeAmount }) => afeAmount))}</Text>
        }
      >
        {values.sections.map((section, index) => (
          <SectionFields
            key={section.id}
            index={index}
            currency={currency}
            onRemove={() => setSections(values.sections.filter((other) => other !== section))}
          />
        ))}
        <Button
          kind="tint"
          icon="plus"
          label="Add section"
          onPress={() => setSections([...values.sections, draftSection(createId(), values.sections)])}
        />
      </Card>

      <Card
        title="Category budgets"
        aside={<Text variant="caption">{describeShare(sumBy(setup.budgets, ({ amount }) => amount))}</Text>}
      >
        <CategoryFields name="budgets" currency={currency} />
      </Card>
    </>
  );
}

function SectionFields({
  index,
  currency,
  onRemove,
}: {
  index: number;
  currency: string;
  onRemove: () => void;
}): ReactElement {
  const title = `Section ${index + 1}`;
  const path = `sections.${index}`;
  const section = useFormikContext<WellDraft>().values.sections[index];
  // The top is filled in from the section above.
  const typed = [section?.name, section?.sizeIn, section?.bottomFt, section?.afeAmount];
  return (
    <Column role="group" aria-label={title} gap="sm">
      <Divider />
      <SectionLabel
        aside={<RemoveRowButton name={`section ${index + 1}`} typed={typed} onRemove={onRemove} />}
      >
        {title}
      </SectionLabel>
      <FieldRow>
        <TextField name={`${path}.name`} label="Section name" />
        <NumberField name={`${path}.sizeIn`} label="Size" unit="in" placeholder="12 1/4" punctuation />
      </FieldRow>
      <FieldRow>
        <NumberField name={`${path}.topFt`} label="Top" unit="ft" />
        <NumberField name={`${path}.bottomFt`} label="Bottom" unit="ft" />
        <NumberField name={`${path}.afeAmount`} label="Section AFE" unit={currency} placeholder="0" />
      </FieldRow>
    </Column>
  );
}
