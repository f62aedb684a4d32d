import { type ReactElement, useState } from 'react';
import * as yup from 'yup';
import { findProblems } from '@domain/records/decide';
import { addPeople } from '@domain/safety/actions';
import { KINDS } from '@domain/safety/body';
import type { SafetyDocument } from '@domain/safety/document';
import { type Person, personFields } from '@domain/safety/parts';
import { createMatcher, foldForSearch } from '@domain/safety/summary';
import {
  Button,
  Chip,
  Column,
  ConfirmDialog,
  Dialog,
  FieldRow,
  Form,
  Input,
  Row,
  SectionLabel,
  SubmitButton,
  Text,
  TextField,
} from '@/components/ui';
import { usePeopleToInvite, useSafetyWriter } from '@/hooks/safety';
import { createId } from '@/services/ids';

/** More than this are found by searching. */
const MAX_CHOICES = 30;
const NO_GUEST = { name: '', company: '', job: '' };
const guestSchema = yup.object({
  name: personFields.name,
  company: personFields.company,
  job: personFields.job,
});

type GuestFields = typeof NO_GUEST;

interface AddPeopleDialogProps {
  document: SafetyDocument;
  /** While the tablet is passed round, it shows nobody who is not on this document. */
  guestsOnly: boolean;
  onClose: () => void;
}

export function AddPeopleDialog({ document, guestsOnly, onClose }: AddPeopleDialogProps): ReactElement {
  const write = useSafetyWriter();
  const { members, earlierGuests, lastCrew } = usePeopleToInvite(document);
  const [picked, setPicked] = useState<Person[]>([]);
  const [newGuests, setNewGuests] = useState<Person[]>([]);
  const [isLeaving, setLeaving] = useState(false);
  const [query, setQuery] = useState('');

  const isPicked = ({ personId }: Person): boolean => picked.some((person) => person.personId === personId);

  function toggle(person: Person): void {
    setPicked(
      isPicked(person) ? picked.filter(({ personId }) => personId !== person.personId) : [...picked, person],
    );
  }

  function keepGuest(fields: GuestFields): void {
    const guest = toGuest(fields);
    setNewGuests([...newGuests, guest]);
    setPicked([...picked, guest]);
  }

  // A guest who was typed in but not yet kept is added with the rest.
  async function add(fields: GuestFields): Promise<void> {
    const people = isBlank(fields) ? picked : [...picked, toGuest(fields)];
    if (people.length === 0) throw new Error('Pick someone, or type a guest’s name.');
    await write((moment) => addPeople(document.doc, people, moment));
    onClose();
  }

  const choice = { query, isPicked, onToggle: toggle };
  return (
    <Form initialValues={NO_GUEST} validate={validateGuest} onSubmit={add}>
      {({ values, resetForm }) => {
        const count = picked.length + Number(!isBlank(values));
        const leave = newGuests.length > 0 || !isBlank(values) ? () => setLeaving(true) : onClose;
        if (isLeaving) {
          return (
            <ConfirmDialog
              visible
              title="Leave without adding them?"
              kind="danger"
              confirmLabel="Discard"
              cancelLabel="Keep editing"
              onConfirm={onClose}
              onDismiss={() => setLeaving(false)}
            >
              The guests that you typed are not on the list yet.
            </ConfirmDialog>
          );
        }
        const actions = (
          <>
            <Button large kind="tint" label="Cancel" onPress={leave} />
            <SubmitButton large label={count > 1 ? `Add ${count} people` : 'Add to the list'} />
          </>
        );
        return (
          <Dialog
            wide
            visible
            title={`Who signs this ${KINDS[document.doc.kind].noun}?`}
            onDismiss={leave}
            actions={actions}
          >
            {!guestsOnly && (
              <>
                {lastCrew.length > 0 && (
                  <Button
                    kind="slate"
                    icon="account-multiple-check-outline"
                    label={`Same crew as last time (${lastCrew.length})`}
                    onPress={() => setPicked([...picked, ...lastCrew.filter((person) => !isPicked(person))])}
                  />
                )}
                {Math.max(members.length, earlierGuests.length) > MAX_CHOICES && (
                  <Input label="Find by name or company" value={query} onChangeText={setQuery} />
                )}
                <Choices title="Members" people={members} {...choice} />
                <Choices title="Earlier guests" people={earlierGuests} {...choice} />
              </>
            )}
            <Choices title="New guests" people={newGuests} {...choice} query="" />
            <SectionLabel>A guest, who needs no account</SectionLabel>
            <FieldRow>
              <TextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
              <TextField name="company" label="Company" autoCapitalize="words" />
              <TextField name="job" label="Job" />
            </FieldRow>
            <Button
              kind="tint"
              icon="plus"
              label="Another guest"
              disabled={!guestSchema.isValidSync(values)}
              onPress={() => {
                keepGuest(values);
                resetForm();
              }}
            />
          </Dialog>
        );
      }}
    </Form>
  );
}

interface ChoicesProps {
  title: string;
  people: readonly Person[];
  query: string;
  isPicked: (person: Person) => boolean;
  onToggle: (person: Person) => void;
}

function Choices({ title, people, query, isPicked, onToggle }: ChoicesProps): ReactElement | null {
  const matches = createMatcher(query);
  const found = people.filter((person) => isPicked(person) || matches(foldForSearch(labelOf(person))));
  const shown = found.filter((person, index) => index < MAX_CHOICES || isPicked(person));
  if (shown.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Row wrap gap="sm">
        {shown.map((person) => (
          <Chip
            key={person.personId}
            label={labelOf(person)}
            icon={isPicked(person) ? 'check' : 'plus'}
            selected={isPicked(person)}
            onPress={() => onToggle(person)}
          />
        ))}
      </Row>
      {found.length > shown.length && (
        <Text variant="caption">Search to find the other {found.length - shown.length}.</Text>
      )}
    </Column>
  );
}

function labelOf({ name, company }: Person): string {
  return company === '' ? name : `${name} · ${company}`;
}

function isBlank(fields: GuestFields): boolean {
  return Object.values(fields).every((value) => value.trim() === '');
}

function validateGuest(fields: GuestFields): Record<string, string> {
  const problems = isBlank(fields) ? [] : findProblems(guestSchema, fields);
  return Object.fromEntries(problems.map(({ field = 'name', message }) => [field, message]));
}

function toGuest({ name, company, job }: GuestFields): Person {
  return { personId: createId(), isGuest: true, name: name.trim(), company: company.trim(), job: job.trim() };
}
