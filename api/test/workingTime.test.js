import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { HOUR, MINUTE } from '../../common/dates.js';
import { berlin, calendarOf, proofOf, spanOn } from './support/calendar.js';
import { useOrganisation } from './support/organisation.js';
import { readPdf } from './support/pdf.js';
import { SIGNATURE } from './support/together.js';

const org = useOrganisation();
const TEN = spanOn('2025-03-10', '10:00', '11:00');
const NOON = spanOn('2025-03-10', '12:00', '12:45');
let calendar;
let anna;
let ben;
let mila;

const outcomes = (answers) => answers.map(({ error }) => error?.code ?? 'won').sort();
const twentyAtOnce = (send) => Promise.all(Array.from({ length: 20 }, (_, index) => send(index)));
const recordTime = (person, { id }, body) => person.send('POST', `/appointments/${id}/record-time`, body);

beforeAll(async () => {
  calendar = await calendarOf(org);
  [anna, ben] = await Promise.all(['Anna Keller', 'Ben Okafor'].map((name) => org.addWorker({ name })));
});

// Proved time can never be removed, so a worker who has recorded any is replaced by a new one.
beforeEach(async () => {
  if ((await anna.get('/time-records')).length) anna = await org.addWorker({ name: 'Anna Keller' });
  if ((await ben.get('/time-records')).length) ben = await org.addWorker({ name: 'Ben Okafor' });
  mila = await org.addCase([anna, ben]);
});

describe('time records', () => {
  test('minutes are real elapsed time, rounded down', async () => {
    const minutes = async (start, end) => (await calendar.record(anna, { start: Date.parse(start), end: Date.parse(end) })).minutes;
    expect(await minutes('2025-03-10T10:00:00Z', '2025-03-10T10:45:59.999Z')).toBe(45);
    expect(await minutes('2025-03-29T22:00+01:00', '2025-03-30T06:00+02:00')).toBe(420);
    expect(await minutes('2025-10-25T22:00+02:00', '2025-10-26T06:00+01:00')).toBe(540);
  });

  test("one user's records never overlap, on create or on patch", async () => {
    await calendar.record(anna, TEN);
    await calendar.record(ben, TEN);
    const next = await calendar.record(anna, { start: TEN.end, end: TEN.end + HOUR });
    const moved = await anna.send('PATCH', `/time-records/${next.id}`, { version: 1, start: TEN.end - 1 });
    expect([moved.status, moved.error.message]).toEqual([409, 'You already recorded time 10:00–11:00.']);
  });

  test('of 20 simultaneous overlapping records exactly one wins', async () => {
    const answers = await twentyAtOnce((index) =>
      anna.send('POST', '/time-records', { start: TEN.start + index * MINUTE, end: TEN.end, categoryId: calendar.category.id })
    );
    expect(outcomes(answers)).toEqual([...Array(19).fill('already_recorded'), 'won']);
    expect(await anna.get('/time-records')).toHaveLength(1);
  });

  test('colleagues on the case see a record once it is submitted, and editing it reopens it', async () => {
    const { id } = await calendar.record(anna, { ...TEN, caseId: mila.id });
    const seenByBen = () => ben.get(`/time-records?caseId=${mila.id}`);
    expect(await seenByBen()).toEqual([]);
    await anna.post('/time-records/submit', { ids: [id] });
    expect(await seenByBen()).toMatchObject([{ id, state: 'submitted', userName: 'Anna Keller' }]);
    expect((await ben.send('PATCH', `/time-records/${id}`, { version: 2, specialist: true })).status).toBe(403);
    expect((await ben.send('DELETE', `/time-records/${id}`)).status).toBe(403);

    expect(await anna.patch(`/time-records/${id}`, { version: 2, end: TEN.end + 30 * MINUTE })).toMatchObject({ state: 'open', minutes: 90 });
    expect(await seenByBen()).toEqual([]);
  });

  test("a former member keeps their time, without the client's name", async () => {
    await calendar.record(anna, { ...TEN, caseId: mila.id });
    await org.admin.delete(`/cases/${mila.id}/members/${anna.id}`);
    expect(await anna.get('/time-records')).toMatchObject([{ minutes: 60, clientName: null }]);
  });
});

describe('time from an appointment', () => {
  test('each participant records it once, and it becomes done', async () => {
    const visit = await calendar.plan(anna, { ...NOON, specialist: true, caseIds: [mila.id], participantUserIds: [anna.id, ben.id] });
    expect((await anna.post(`/appointments/${visit.id}/confirm`)).state).toBe('confirmed');
    expect(outcomes(await twentyAtOnce(() => recordTime(anna, visit)))).toEqual([...Array(19).fill('already_recorded'), 'won']);
    expect((await recordTime(ben, visit)).data.state).toBe('done');
    for (const person of [anna, ben]) {
      expect(await person.get('/time-records')).toMatchObject([{ ...NOON, minutes: 45, specialist: true, caseId: mila.id, appointmentId: visit.id }]);
    }
    const again = await anna.send('POST', '/time-records', { ...TEN, categoryId: calendar.category.id, appointmentId: visit.id });
    expect(again.error.code).toBe('already_recorded');
  });

  test('is refused before the end, after cancelling, for a bystander and over other time', async () => {
    const running = await calendar.plan(anna, { start: Date.now() - HOUR, end: Date.now() + HOUR });
    expect((await recordTime(anna, running)).error.code).toBe('not_ended');

    const visit = await calendar.plan(anna, { ...TEN, caseIds: [mila.id] });
    expect((await recordTime(ben, visit)).status).toBe(403);
    await calendar.record(anna, TEN);
    expect((await recordTime(anna, visit)).status).toBe(409);
    expect((await anna.get(`/appointments/${visit.id}`)).state).toBe('planned');

    const cancelled = await calendar.plan(anna, NOON);
    await anna.post(`/appointments/${cancelled.id}/cancel`, { reason: 'Ill' });
    expect((await recordTime(anna, cancelled)).error.code).toBe('wrong_state');
  });

  test('with several cases the worker picks one, or splits it without losing a minute', async () => {
    const caseIds = [mila.id, (await org.addCase([anna, ben])).id, (await org.addCase([anna, ben])).id];
    const outing = await calendar.plan(anna, { ...spanOn('2025-03-10', '10:00', '11:40'), caseIds, participantUserIds: [anna.id, ben.id] });
    expect((await recordTime(anna, outing)).error.fields).toEqual({ caseId: 'Choose one case, or split the time evenly.' });
    expect((await recordTime(anna, outing, { caseId: (await org.addCase([anna])).id })).status).toBe(400);

    await recordTime(anna, outing, { split: true });
    expect(await anna.get('/time-records')).toMatchObject([
      { ...spanOn('2025-03-10', '10:00', '10:33'), caseId: caseIds[0], minutes: 33 },
      { ...spanOn('2025-03-10', '10:33', '11:06'), caseId: caseIds[1], minutes: 33 },
      { ...spanOn('2025-03-10', '11:06', '11:40'), caseId: caseIds[2], minutes: 34 },
    ]);
    await recordTime(ben, outing, { caseId: caseIds[1] });
    expect(await ben.get('/time-records')).toMatchObject([{ caseId: caseIds[1], minutes: 100 }]);
  });
});

describe('proofs of service', () => {
  const submitted = (person, span, fields) => calendar.submit(person, { ...span, caseId: mila.id, ...fields });
  const sign = (records, fields) => anna.send('POST', '/proofs', proofOf(records, fields));
  const states = async () => (await anna.get(`/time-records?caseId=${mila.id}`)).map(({ state }) => state);
  const storedFiles = () => fs.readdirSync(path.join(org.server.dataDir, 'files'), { recursive: true }).filter((name) => name.length > 2);

  test('signing locks exactly the records shown, in the database too', async () => {
    const shown = [await submitted(anna, TEN), await submitted(ben, NOON)];
    await submitted(anna, spanOn('2025-03-11', '10:00', '11:00'));
    const { data: proof } = await sign(shown);
    expect(proof).toMatchObject({ state: 'signed', totalMinutes: 105, signature: SIGNATURE, confirmedBy: null });
    expect(await states()).toEqual(['proved', 'proved', 'submitted']);
    expect(storedFiles()).toContain(proof.signaturePath);
    await expect(org.server.sql('UPDATE proofs SET "totalMinutes" = 1 WHERE id = $1', [proof.id])).rejects.toThrow('kept as it is');
    expect(await anna.post(`/proofs/${proof.id}/confirm`)).toMatchObject({ state: 'confirmed', confirmedBy: anna.id });

    const { id, version } = await anna.get(`/time-records/${shown[0].id}`);
    expect((await anna.send('PATCH', `/time-records/${id}`, { version, specialist: true })).error.code).toBe('proved');
    expect((await anna.send('DELETE', `/time-records/${id}`)).error.code).toBe('proved');
    expect((await ben.send('POST', `/proofs/${proof.id}/confirm`)).status).toBe(409);
    for (const [statement, row] of [
      [`UPDATE time_records SET state = 'open'`, id],
      ['DELETE FROM time_records', id],
      [`UPDATE proofs SET "confirmedAt" = 1`, proof.id],
      ['DELETE FROM proofs', proof.id],
    ]) {
      await expect(org.server.sql(`${statement} WHERE id = $1`, [row])).rejects.toThrow('kept as it is');
    }
  });

  test.each([[[]], [[[[0.5, 0.5]]]], [undefined]])('an empty pad is refused: %j', async (signature) => {
    const answer = await sign([await submitted(anna, TEN)], { signature });
    expect([answer.status, Object.keys(answer.error.fields)]).toEqual([400, ['signature']]);
    expect(await states()).toEqual(['submitted']);
  });

  test('is refused unless the records are still as they were shown', async () => {
    const record = await submitted(anna, TEN);
    const filesBefore = storedFiles();
    const refusals = [
      await sign([record], { totalMinutes: 61 }),
      await sign([record], { periodTo: '2025-03-09' }),
      await sign([record], { caseId: (await org.addCase([anna])).id }),
      await sign([record], { timeRecordIds: [record.id, randomUUID()] }),
    ];
    await anna.patch(`/time-records/${record.id}`, { version: record.version, start: TEN.start + HOUR, end: TEN.end + HOUR });
    refusals.push(await sign([record]));
    await anna.post('/time-records/submit', { ids: [record.id] });
    refusals.push(await sign([record], { timeRecordVersions: { [record.id]: record.version } }));

    expect(outcomes(refusals)).toEqual(Array(6).fill('records_changed'));
    expect([await states(), await anna.get(`/proofs?caseId=${mila.id}`), storedFiles()]).toEqual([['submitted'], [], filesBefore]);
  });

  test('time on a day that is still to come cannot be signed for', async () => {
    const record = await submitted(anna, spanOn('2035-01-10', '10:00', '11:00'));
    expect((await sign([record], { periodTo: '2035-01-31' })).error.code).toBe('not_ended');
  });

  test("a period includes its last day, in the organisation's zone", async () => {
    const at = (time) => ({ start: Date.parse(time), end: Date.parse(time) + 10 * MINUTE });
    const [last, april] = [await submitted(anna, at('2025-03-31T23:45+02:00')), await submitted(anna, at('2025-04-01T00:00+02:00'))];
    expect(await anna.get(`/time-records?caseId=${mila.id}&periodFrom=2025-03-01&periodTo=2025-03-31`)).toEqual([last]);
    expect([(await sign([april])).status, (await sign([last])).status]).toEqual([409, 200]);
  });

  test('of 20 simultaneous proofs over one record exactly one wins', async () => {
    const record = await submitted(anna, TEN);
    expect(outcomes(await twentyAtOnce(() => sign([record])))).toEqual([...Array(19).fill('already_proved'), 'won']);
    expect(await anna.get(`/proofs?caseId=${mila.id}`)).toHaveLength(1);
  });

  test('a proof that is sent twice at once is made once, and both are answered', async () => {
    const [record, id] = [await submitted(anna, TEN), randomUUID()];
    const answers = await Promise.all([sign([record], { id }), sign([record], { id })]);
    expect(answers.map(({ data }) => data?.id)).toEqual([id, id]);
  });

  test('the PDF reads as it was signed, without what the reader may not see', async () => {
    const { category } = await calendarOf(org);
    const start = berlin('2025-03-10', '23:30');
    const { data: proof } = await sign([await submitted(ben, { start, end: start + 90 * MINUTE }, { categoryId: category.id, specialist: true })]);
    await anna.post(`/proofs/${proof.id}/confirm`);
    await org.admin.patch(`/time-categories/${category.id}`, { version: 1, name: 'Renamed' });
    const textFor = async (person) => readPdf((await person.send('GET', `/proofs/${proof.id}/pdf`)).bytes).text;

    const text = await textFor(anna);
    for (const part of [
      'Mila Brandt',
      '1 Mar 2025 – 31 Mar 2025',
      '23:30',
      '01:00',
      'Direct contact',
      'Specialist service',
      'Ben Okafor',
      '1 h 30 min',
    ]) {
      expect(text).toContain(part);
    }
    expect(text).toMatch(/Client's signature[^]*Confirmed\s+Anna Keller/);

    const restricted = await org.addWorker({ rights: { 'case.clientName': 'none', 'timeRecord.userId': 'none', 'proof.signaturePath': 'none' } });
    await org.admin.put(`/cases/${mila.id}/members/${restricted.id}`);
    expect(await textFor(restricted)).not.toMatch(/Mila|Ben|signature/);
  });
});
