import { isStorageFailure } from './errors';

test.each([
  ['no route to its machine', 'EHOSTUNREACH', true],
  ['no network', 'ENETUNREACH', true],
  ['a name that is gone', 'ENOTFOUND', true],
  ['no name server', 'EAI_AGAIN', true],
  ['a database made read-only', '25006', true],
  ['a broken constraint', '23505', false],
])('%s (%s) is a storage failure: %s', (_, code, expected) => {
  expect(isStorageFailure(Object.assign(new Error(), { code }))).toBe(expected);
});
