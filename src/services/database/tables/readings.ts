/** A row's `cells` are JSON with its time and only the channels that it carries. */
export const READING_TABLES = `
  create table readings (
    wellId text not null,
    time integer not null,
    cells text not null,
    primary key (wellId, time)
  ) without rowid;
  create table wellSetups (wellId text primary key, body text not null)
`;
