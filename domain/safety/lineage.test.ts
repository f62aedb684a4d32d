import { listUnapplied, sortRevisions } from './lineage';

test("a revision that names no parent is taken for an edit of its own author's text", () => {
  const revisions = ['1a', '2a', '2b', '3b'].map((id, receivedAt) => ({
    id,
    number: Number(id[0]),
    createdBy: id[1],
    receivedAt,
    version: 1,
  }));
  expect(listUnapplied(sortRevisions(revisions, [])).map(({ id }) => id)).toEqual(['2a']);
});
