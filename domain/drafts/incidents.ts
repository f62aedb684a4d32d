import { BLANK_FORM_300, type Form300, type Incident } from '../records/incidents';
import { createDraftReader, orZero, type DraftResult } from './reader';

export interface IncidentDraft extends Omit<Incident, 'form300' | 'type' | 'severity'> {
  type: Incident['type'] | null;
  severity: Incident['severity'] | null;
  form300: Omit<Form300, 'daysAway' | 'daysRestricted'> & { daysAway: string; daysRestricted: string };
}

function toForm300Draft({ daysAway, daysRestricted, ...rest }: Form300): IncidentDraft['form300'] {
  return { ...rest, daysAway: String(daysAway || ''), daysRestricted: String(daysRestricted || '') };
}

export function draftIncident(known: Pick<Incident, 'id' | 'wellId' | 'date'>): IncidentDraft {
  return {
    ...known,
    type: null,
    severity: null,
    oshaRecordable: false,
    description: '',
    injuredRole: '',
    form300: toForm300Draft(BLANK_FORM_300),
    status: 'open',
  };
}

export function toIncidentDraft(incident: Incident): IncidentDraft {
  const { id, wellId, date, type, severity, oshaRecordable, description, injuredRole, status } = incident;
  const form300 = toForm300Draft(incident.form300);
  return { id, wellId, date, type, severity, oshaRecordable, description, injuredRole, form300, status };
}

export function readIncidentDraft(draft: IncidentDraft): DraftResult<Incident> {
  const read = createDraftReader();
  const readDays = (name: 'daysAway' | 'daysRestricted'): number =>
    read.number(`form300.${name}`, orZero(draft.form300[name]));
  const incident = {
    ...draft,
    form300: { ...draft.form300, daysAway: readDays('daysAway'), daysRestricted: readDays('daysRestricted') },
  } as Incident;
  read.check('incident', incident);
  // The Form 300 fields are hidden on a case that is not recordable, so they must not block its save.
  const isBlockedUnseen =
    !draft.oshaRecordable && read.problems.some(({ field }) => field?.startsWith('form300'));
  if (isBlockedUnseen) return readIncidentDraft({ ...draft, form300: toForm300Draft(BLANK_FORM_300) });
  return { value: incident, problems: read.problems };
}
