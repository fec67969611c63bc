import { randomUUID } from 'node:crypto';
import { listAnswers } from '../../common/procedures.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();
const ask = (kind, label, options) => ({ id: randomUUID(), kind, label, ...options });
const answering = (fields, values) => Object.fromEntries(values.map((value, index) => [fields[index].id, value]));

let anna;
let mila;

beforeAll(async () => {
  anna = await org.addWorker();
  mila = await org.addCase([anna]);
});

describe('procedures', () => {
  const fields = [
    ask('text', 'Place', { required: true }),
    ask('longText', 'Account'),
    ask('number', 'Witnesses'),
    ask('date', 'Reported on'),
    ask('yesNo', 'Follow-up', { required: true }),
    ask('oneChoice', 'Kind', { choices: ['Injury', 'Damage'] }),
    ask('severalChoices', 'Told', { choices: ['Guardian', 'Doctor'] }),
    ask('scale', 'Strain', { required: true }),
  ];
  const good = ['Kitchen', 'A & B <3\n\nTwo', 1.5, '2011-03-01', false, 'Injury', ['Guardian', 'Doctor'], 0];
  const addProcedure = (values) => org.admin.post('/procedures', { name: 'Incident', fields, ...values });
  const write = (procedure, answers, values, person = anna) =>
    person.send('POST', '/entries', { caseId: mila.id, type: 'technical', state: 'final', procedureId: procedure.id, answers, ...values });

  test.each([
    [[], 'A form needs at least one field.'],
    [[ask('text', ' ')], 'Every field needs a label.'],
    [[ask('oneChoice', 'Kind', { choices: ['Only'] })], 'A choice needs at least two options.'],
    [[ask('oneChoice', 'Kind', { choices: ['Same', 'Same'] })], 'An option is listed twice.'],
    [[fields[0], fields[0]], 'Two fields have the same id.'],
  ])('a faulty form is refused (%#)', async (faulty, message) => {
    expect((await org.admin.send('POST', '/procedures', { name: 'Faulty', fields: faulty })).error.message).toBe(message);
  });

  test('every kind of answer is stored, 0 and "no" included', async () => {
    const { data } = await write(await addProcedure(), answering(fields, good));
    const { form, answers } = await anna.get(`/entries/${data.id}`);
    const texts = listAnswers(form.fields, answers).map(({ text }) => text);
    expect(texts).toEqual(['Kitchen', 'A & B <3\n\nTwo', '1.5', '1 Mar 2011', 'No', 'Injury', 'Guardian, Doctor', '0 of 10']);
  });

  test('a final entry names each answer that is missing or of the wrong kind', async () => {
    const { error } = await write(await addProcedure(), answering(fields, ['  ', 7, 'two', '2011-02-30', 'yes', 'Theft', ['Police'], 11]));
    expect(Object.keys(error.fields)).toEqual(fields.map(({ id }) => `answers.${id}`));
    expect(error.fields[`answers.${fields[0].id}`]).toBe('“Place” needs an answer.');
    expect(error.fields[`answers.${fields[7].id}`]).toBe('“Strain” must be a whole number from 0 to 10.');
  });

  test('a half-filled draft is saved, and keeps its form when the procedure is changed and deleted', async () => {
    const procedure = await addProcedure();
    const { data: draft } = await write(procedure, answering(fields, ['Kitchen']), { state: 'draft' });
    await org.admin.patch(`/procedures/${procedure.id}`, { version: 1, name: 'Renamed', fields: [ask('text', 'New', { required: true })] });
    await org.admin.delete(`/procedures/${procedure.id}`);
    const final = await anna.patch(`/entries/${draft.id}`, { version: draft.version, state: 'final', answers: answering(fields, good) });
    expect(final.form).toMatchObject({ name: 'Incident', fields });
  });

  test('answers need a form that is offered, that asks for them, on a technical entry', async () => {
    const procedure = await addProcedure();
    const answers = answering(fields, good);
    const refused = async (...parameters) => Object.keys((await write(...parameters)).error.fields);
    expect(await refused(await addProcedure({ active: false }), answers)).toEqual(['procedureId']);
    expect(await refused(procedure, { ...answers, [randomUUID()]: 'Stray' })).toEqual(['answers']);
    expect(await refused({}, answers, { text: 'No form' })).toEqual(['answers']);
    expect(await refused(procedure, answers, { type: 'daily' })).toEqual(['type']);
  });

  test('a question that a role hides is not shown to it, not asked of it and not found by it', async () => {
    const restricted = await org.addWorker({ rights: { [`entry.${fields[0].id}`]: 'none' } });
    await org.admin.put(`/cases/${mila.id}/members/${restricted.id}`);
    const procedure = await addProcedure();
    const { data: entry } = await write(procedure, answering(fields, ['Boathouse', ...good.slice(1)]));
    expect(JSON.stringify(await restricted.get(`/entries/${entry.id}`))).not.toContain('Boathouse');
    expect(await anna.get('/entries?q=boath')).toMatchObject([{ id: entry.id }]);
    expect(await restricted.get('/entries?q=boath')).toEqual([]);
    expect((await write(procedure, answering(fields, good), {}, restricted)).status).toBe(403);
    const { data: partial } = await write(procedure, answering(fields.slice(1), good.slice(1)), {}, restricted);
    expect((await anna.patch(`/entries/${partial.id}`, { version: partial.version, notForClient: true })).notForClient).toBe(true);
    expect((await anna.send('PATCH', `/entries/${partial.id}`, { version: partial.version + 1, answers: answering(fields, good) })).status).toBe(409);
  });
});

describe('the organisation’s own case fields', () => {
  const [school, diagnosis, siblings] = [ask('text', 'School', { required: true }), ask('text', 'Diagnosis'), ask('number', 'Siblings')];
  const setFields = async (fields) => org.admin.send('PATCH', '/case-fields', { version: (await anna.get('/case-fields')).version, fields });
  const fill = async (person, { id }, customFields) =>
    person.send('PATCH', `/cases/${id}`, { version: (await person.get(`/cases/${id}`)).version, customFields });

  beforeEach(() => setFields([school, diagnosis, siblings]));

  test('are checked where they change, and merged key by key', async () => {
    const jonas = await org.addCase([anna]);
    expect((await fill(anna, jonas, { [siblings.id]: 0 })).data.customFields).toEqual({ [siblings.id]: 0 });
    expect((await fill(anna, jonas, { [school.id]: 'Parkside' })).data.customFields).toEqual({ [siblings.id]: 0, [school.id]: 'Parkside' });
    expect((await fill(anna, jonas, { [school.id]: null })).error.message).toBe('“School” needs an answer.');
    expect((await fill(anna, jonas, { [siblings.id]: 'two' })).error.message).toBe('“Siblings” must be a number.');
    expect((await fill(anna, jonas, { [randomUUID()]: 'Stray' })).status).toBe(400);
    expect((await org.admin.send('POST', '/cases', { clientName: 'New', customFields: {} })).error.message).toBe('“School” needs an answer.');
  });

  test('are searched together with the name, and a hidden one is absent from answers, history and search', async () => {
    const restricted = await org.addWorker({ rights: { [`case.${diagnosis.id}`]: 'none' } });
    const leon = await org.addCase([anna, restricted], { clientName: 'Leon Müller' });
    await fill(anna, leon, { [school.id]: 'Görlitz School', [diagnosis.id]: 'Epilepsy' });
    expect(await anna.get('/cases?q=epil%20leon')).toMatchObject([{ id: leon.id }]);
    expect(await restricted.get('/cases?q=goerl')).toMatchObject([{ id: leon.id }]);
    expect(await restricted.get('/cases?q=epil')).toEqual([]);

    expect((await fill(restricted, leon, { [diagnosis.id]: null })).status).toBe(403);
    expect((await fill(restricted, leon, { [school.id]: 'Parkside' })).data.customFields).toEqual({ [school.id]: 'Parkside' });
    expect(JSON.stringify(await restricted.get(`/cases/${leon.id}/history`))).not.toContain('Epilepsy');
    expect(await anna.get('/cases?q=epil%20parks')).toMatchObject([{ customFields: { [diagnosis.id]: 'Epilepsy' } }]);
  });

  test('one that a case holds keeps its kind, and is retired instead of removed', async () => {
    const unused = ask('text', 'Unused');
    await setFields([school, diagnosis, siblings, unused]);
    const zofia = await org.addCase([anna], { customFields: { [school.id]: 'Parkside' } });
    expect((await setFields([{ ...school, kind: 'date' }, diagnosis, siblings])).status).toBe(400);

    const { data } = await setFields([diagnosis, siblings]);
    expect(data.fields).toMatchObject([diagnosis, siblings, { ...school, retired: true }]);
    expect((await fill(anna, zofia, { [siblings.id]: 1 })).data.customFields[school.id]).toBe('Parkside');
    expect((await fill(anna, zofia, { [school.id]: 'Another' })).status).toBe(400);
  });
});
