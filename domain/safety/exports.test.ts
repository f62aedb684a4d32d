import { parse } from 'csv-parse/sync';
import {
  assembleWrites,
  guest,
  holdMeeting,
  meetingBody,
  momentOf,
  STARTS_AT,
} from '../../tests/support/safety';
import { DAY_MS } from '../dates';
import { reviseDocument } from './actions';
import { listAttendance, writeAttendanceCsv } from './attendance';
import { renderSheet } from './sheet';

const site = { wellName: 'Mesa 14-2H', timeZone: 'America/Chicago' };
const moment = momentOf({ memberId: 'hse' }, { now: STARTS_AT });

function hold(people, body) {
  return holdMeeting({ wellId: 'well', people, body, moment }).map((write) =>
    write.entity === 'signature'
      ? { ...write, record: { ...write.record, signedInName: 'HSE officer' } }
      : write,
  );
}

function printSheet(writes) {
  const images = writes.filter(({ entity }) => entity === 'signatureImage').map(({ record }) => record);
  return renderSheet({ document: assembleWrites(writes), images, seal: null, site, now: STARTS_AT });
}

describe('the sign-in sheet', () => {
  test("has the text, each signature, the witness, the well's time and the hash", () => {
    const writes = hold([guest('Driller'), guest('حفّار')]);
    const html = printSheet(writes);
    const { bodyHash } = assembleWrites(writes).current;
    const expected = [
      'Bleed off and confirm 0 psi',
      '<bdi>حفّار</bdi>',
      'Witnessed by <bdi>HSE officer',
      '6 Jan 2027, 05:45',
      bodyHash,
      'Not sealed',
    ];
    for (const words of expected) expect(html).toContain(words);
    expect(html.match(/<img /g)).toHaveLength(2);
  });

  test('keeps typed markup as text', () => {
    const markup = '</title><script>alert(1)</script>';
    const body = meetingBody({
      topic: markup,
      place: markup,
      leader: markup,
      notes: markup,
      hazards: [{ hazard: markup, control: markup }],
    });
    const html = printSheet(hold([{ ...guest(markup, markup), job: markup }], body));
    expect(html).not.toContain('<script');
    expect(html).toContain('&lt;script&gt;');
  });

  test('prints signatures under the words that they were given for', () => {
    const writes = hold([guest('Driller')]);
    writes.push(
      ...reviseDocument(assembleWrites(writes).current, meetingBody({ notes: 'Hold 400 psi.' }), moment),
    );
    const [current, replaced] = printSheet(writes).split('Replaced text');
    expect(current).toMatch(/Hold 400 psi[^]*Not signed/);
    expect(current).not.toContain('<img');
    expect(replaced).toMatch(/Hold 350 psi[^]*<img/);
  });
});

describe('attendance', () => {
  const driller = guest('Driller', '=1+1');
  const documents = [
    hold([driller], meetingBody({ topic: 'Later', startsAt: STARTS_AT + DAY_MS })),
    hold([driller, guest('Cementer')], meetingBody({ topic: 'Earlier, "quoted"' })),
  ].map((writes) => ({ document: assembleWrites(writes), site }));
  const exportRows = (query) =>
    parse(writeAttendanceCsv(listAttendance(documents, { person: '', from: null, to: null, ...query })), {
      columns: true,
      bom: true,
    });

  test('runs by person and then by date, with formulas as text', () => {
    expect(exportRows({})).toMatchObject([
      { Name: 'Cementer', Date: '2027-01-06', Attendance: 'Signed', 'Witnessed by': 'HSE officer' },
      {
        Name: 'Driller',
        Topic: 'Earlier, "quoted"',
        Company: "'=1+1",
        'Signed at': '2027-01-06T11:45:00.000Z',
      },
      { Name: 'Driller', Topic: 'Later' },
    ]);
  });

  test('narrows to a person and a range of dates', () => {
    expect(exportRows({ person: 'drill', to: '2027-01-06' })).toMatchObject([
      { Name: 'Driller', Date: '2027-01-06' },
    ]);
  });
});
