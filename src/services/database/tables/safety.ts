function forgetSummaryOn(change: 'insert' | 'update' | 'delete', row: 'new' | 'old'): string {
  return `
  create trigger safety_summary_after_${change} after ${change} on records
  when ${row}.entity in ('safetyDoc', 'safetyRevision', 'attendee', 'signature', 'safetyEvent')
  begin delete from safety_summaries where doc_id = ${row}.group_key; end;`;
}

export const SAFETY_TABLES = `
  -- A cache: a year of meetings is 60,000 records, too many to read each time that a list opens.
  -- A release that changes DocSummary must empty it in its migration.
  -- The triggers drop a document's row whenever one of its records changes, by whatever path.
  create table safety_summaries (doc_id text primary key, body text not null);
  ${forgetSummaryOn('insert', 'new')}
  ${forgetSummaryOn('update', 'old')}
  ${forgetSummaryOn('delete', 'old')}

  -- Holds a row while the tablet is being passed round, so that a restart does not unlock it.
  create table passed_tablet (doc_id text not null);
`;

export const LOST_EDIT_TABLES = `
  delete from safety_summaries;

  -- Edits that were not applied, and whose author has chosen to leave it at that.
  create table dismissed_edits (revision_id text primary key);
`;
