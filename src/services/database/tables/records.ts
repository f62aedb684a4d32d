export const RECORD_TABLES = `
  create table records (
    entity text not null,
    id text not null,
    well_id text,
    natural_key text,
    group_key text,
    -- The server version that this copy is, or was edited from; 0 until the server has it.
    version integer not null,
    -- The newest version that came from somebody else.
    foreign_version integer not null,
    -- Set from a server restore until the server is seen to still have the record.
    is_doubted integer not null default 0,
    -- JSON; null once deleted.
    body text,
    primary key (entity, id)
  );
  create index records_by_well on records (entity, well_id);
  create index records_by_natural_key on records (entity, natural_key) where natural_key is not null;
  create index sample_records on records (id) where version = 0 and body ->> 'isSample';
  create index doubted_records on records (is_doubted) where is_doubted;
  create index records_by_group on records (entity, group_key) where group_key is not null;

  create table outbox (
    position integer primary key autoincrement,
    id text not null unique,
    entity text not null,
    record_id text not null,
    title text not null,
    -- JSON; null for a delete.
    payload text,
    org_version integer,
    created_at integer not null
  );

  create table not_applied (
    id integer primary key autoincrement,
    entity text not null,
    record_id text not null,
    title text not null,
    payload text,
    reason text not null,
    created_at integer not null
  );

  create table sync_logs (
    id text primary key,
    body text not null,
    is_automatic integer not null,
    is_uploaded integer not null
  );

  create table sync_state (cursor text not null, clock_skew_ms integer);
  insert into sync_state values ('', null);
`;
