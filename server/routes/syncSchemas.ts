import { pushSchema } from '@domain/protocol/sync';
import * as field from '@domain/records/fields';
import { ENTITIES } from '@domain/records/registry';
import * as yup from 'yup';

// These only describe. A push checks its operations one by one, and a reply is not checked at all.

const text = yup.string().defined();
const integer = yup.number().integer();
const entity = field.choice('Entity', ENTITIES);

const operation = yup.object({
  id: field.id(),
  entity,
  recordId: field.id(),
  op: field.choice('Operation', ['upsert', 'delete'] as const),
  payload: yup.object().nullable(),
  baseVersion: integer.required(),
  createdAt: integer.required(),
  orgVersion: integer,
});

const row = field.shape({
  entity,
  id: field.id(),
  version: integer.required(),
  opId: text.nullable(),
  record: yup.object().nullable(),
});

const result = field.shape({
  id: text,
  status: field.choice('Status', ['applied', 'conflict', 'invalid', 'forbidden'] as const),
  message: yup.string(),
  version: integer,
  row: row.nullable(),
});

export const pushDescription = {
  body: pushSchema.shape({
    operations: (pushSchema.fields.operations as ReturnType<typeof yup.array>).of(operation),
  }),
  reply: field.shape({
    results: yup.array(result).required(),
    covers: field.shape({ from: text, to: text }).optional(),
  }),
};

export const pullDescription = {
  reply: field.shape({
    rows: yup.array(row).required(),
    cursor: text,
    hasMore: yup.boolean().required(),
    reset: text.oneOf(['roleChanged', 'restored']).nullable(),
    epoch: integer.required(),
    serverTime: integer.required(),
  }),
};

export const pullOneDescription = { reply: field.shape({ row: row.nullable() }) };
