import { FieldArray, useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { type Body, KINDS, MAX_ROWS, PERMIT_TYPE_LABELS, PERMIT_TYPES } from '@domain/safety/body';
import { blankRow, listApprovers } from '@domain/safety/draft';
import { STARTER_TOPICS, type StarterTopic } from '@domain/safety/topics';
import {
  Button,
  Card,
  Chip,
  ChipsField,
  Column,
  DateTimeField,
  FieldRow,
  IconButton,
  Notice,
  RemoveRowButton,
  Row,
  SectionLabel,
  SelectField,
  Text,
  TextField,
} from '@/components/ui';
import { useRecords } from '@/hooks/records';

const PERMIT_TYPE_OPTIONS = PERMIT_TYPES.map((value) => ({ value, label: PERMIT_TYPE_LABELS[value] }));

/** The fields of a meeting, JSA or permit, inside a `Form` that holds its body. */
export function DocumentForm({ isNew }: { isNew: boolean }): ReactElement {
  const { kind } = useFormikContext<Body>().values;
  const terms = KINDS[kind];
  return (
    <>
      {kind === 'meeting' && isNew && <StarterTopics />}
      <Card>
        <TextField name="topic" label={terms.topic} />
        {kind === 'permit' && <PermitFields />}
        <FieldRow>
          {kind !== 'permit' && <DateTimeField name="startsAt" label="Time" />}
          <TextField name="place" label="Place" />
          <TextField name="leader" label={terms.leader} autoCapitalize="words" />
        </FieldRow>
        <TextField name="notes" label="Notes" multiline />
      </Card>
      <HazardRows />
    </>
  );
}

function StarterTopics(): ReactElement {
  const { values, setValues } = useFormikContext<Extract<Body, { kind: 'meeting' }>>();

  // Whatever the leader typed stays. Only blanks and another starter's words are replaced.
  function apply(starter: StarterTopic): void {
    const keepTyped = (key: 'topic' | 'place' | 'notes'): string =>
      values[key].trim() === '' || STARTER_TOPICS.some((other) => other[key] === values[key])
        ? starter[key]
        : values[key];
    const stock = [blankRow('meeting'), ...STARTER_TOPICS.flatMap(({ hazards }) => hazards)];
    const typedRows = values.hazards.filter(
      (row) => !stock.some(({ hazard, control }) => hazard === row.hazard && control === row.control),
    );
    const words = { topic: keepTyped('topic'), place: keepTyped('place'), notes: keepTyped('notes') };
    void setValues({ ...values, ...words, hazards: [...starter.hazards, ...typedRows] });
  }

  return (
    <Column gap="sm">
      <SectionLabel>Start from a topic</SectionLabel>
      <Row wrap gap="sm">
        {STARTER_TOPICS.map((starter) => (
          <Chip
            key={starter.label}
            label={starter.label}
            selected={values.notes === starter.notes}
            onPress={() => apply(starter)}
          />
        ))}
      </Row>
    </Column>
  );
}

function PermitFields(): ReactElement {
  const members = useRecords('member').data;
  const approvers = listApprovers(members ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
  return (
    <>
      <ChipsField name="permitType" label="Permit type" options={PERMIT_TYPE_OPTIONS} />
      <FieldRow>
        <DateTimeField name="startsAt" label="Valid from" />
        <DateTimeField name="endsAt" label="Valid until" />
      </FieldRow>
      <SelectField name="approverId" label="Approver" options={approvers} />
      {members && approvers.length === 0 && (
        <Notice tone="warning">
          Nobody on the team can sign off permits. Ask an admin to give someone the Approver role.
        </Notice>
      )}
    </>
  );
}

function HazardRows(): ReactElement {
  const { values, errors, submitCount } = useFormikContext<Body>();
  const isJsa = values.kind === 'jsa';
  const noun = isJsa ? 'step' : 'hazard';
  return (
    <FieldArray name="hazards">
      {({ push, remove, swap }) => (
        <Column gap="sm">
          <SectionLabel>{isJsa ? 'Steps, hazards and controls' : 'Hazards and controls'}</SectionLabel>
          {values.hazards.map((row, index) => (
            <Card key={index}>
              <Row align="flex-end" gap="xs">
                <Column grow>
                  {isJsa && <TextField name={`hazards[${index}].step`} label={`Step ${index + 1}`} />}
                  <FieldRow>
                    <TextField name={`hazards[${index}].hazard`} label={`Hazard ${index + 1}`} multiline />
                    <TextField name={`hazards[${index}].control`} label={`Control ${index + 1}`} multiline />
                  </FieldRow>
                </Column>
                <Column gap="none">
                  {isJsa && index > 0 && (
                    <IconButton
                      icon="arrow-up"
                      label={`Move step ${index + 1} up`}
                      onPress={() => swap(index, index - 1)}
                    />
                  )}
                  <RemoveRowButton
                    name={`${noun} ${index + 1}`}
                    typed={Object.values(row)}
                    onRemove={() => remove(index)}
                  />
                </Column>
              </Row>
            </Card>
          ))}
          {submitCount > 0 && typeof errors.hazards === 'string' && (
            <Text color="criticalText">{errors.hazards}</Text>
          )}
          <Button
            kind="tint"
            icon="plus"
            label={`Add a ${noun}`}
            disabled={values.hazards.length >= MAX_ROWS}
            onPress={() => push(blankRow(values.kind))}
          />
        </Column>
      )}
    </FieldArray>
  );
}
