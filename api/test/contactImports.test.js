import XLSX from 'xlsx';
import codePages from 'xlsx/dist/cpexcel.js';
import { approve, importForm, vCard } from './support/contacts.js';
import { useOrganisation } from './support/organisation.js';

const org = useOrganisation();

const preview = (content, fields, person = org.admin) => person.post('/imports/contacts?preview=true', importForm(content, fields));
const send = (content, fields, person = org.admin) => person.send('POST', '/imports/contacts', importForm(content, fields));
const stored = async () => (await org.server.sql('SELECT (SELECT count(*) FROM cases) AS cases, (SELECT count(*) FROM contacts) AS contacts'))[0];

const workbook = (sheets, { date1904 = false } = {}) => {
  const book = { ...XLSX.utils.book_new(), Workbook: { WBProps: { date1904 } } };
  for (const [name, rows] of Object.entries(sheets)) XLSX.utils.book_append_sheet(book, XLSX.utils.aoa_to_sheet(rows), name);
  return XLSX.write(book, { type: 'buffer' });
};

const HEADINGS = 'Client,Birth date,Name,Role,Phone';
const list = (...rows) => [HEADINGS, ...rows].join('\n');

describe('a list as people save it', () => {
  const clean = list('Jonas Weiß,2011-03-01,Jürgen Müller,Teacher,03023125101');
  const semicolons = clean.replaceAll(',', ';').replaceAll('\n', '\r\n');
  const dateCell = { t: 'n', v: 40603, z: 'dd.mm.yyyy' };

  test.each([
    ['clean', clean],
    ['with a byte-order mark and semicolons', `\uFEFF${semicolons}`],
    ['in Windows-1252', Buffer.from(semicolons, 'latin1')],
    ["as Excel's Unicode text", Buffer.from(`\uFEFF${clean.replaceAll(',', '\t')}`, 'utf16le')],
    [
      'with a title, empty rows and other letter case',
      `Contacts, January, all teams\n\n${semicolons.replace(/.*/, (line) => `${line.toUpperCase()}\n;;;;`)}\n\n`,
    ],
    [
      'with German headings, split names and 1.3.2011',
      'Klient;Geb.-Datum;Name;Vorname;Beziehung;Tel.\nJonas Weiß;1.3.2011;Müller;Jürgen;Teacher;03023125101',
    ],
    ["without the phone number's zero", clean.replace(',030', ',30')],
    [
      'as a workbook',
      workbook({ List: [['Our contacts'], [], HEADINGS.split(','), ['Jonas Weiß', dateCell, 'Jürgen Müller', 'Teacher', 3023125101]] }),
    ],
    ...['m/d/yy', 'General'].map((z) => [
      `as a workbook that counts from 1904, with the date as ${z}`,
      workbook(
        { List: [HEADINGS.split(','), ['Jonas Weiß', { t: 'n', v: 39141, z }, 'Jürgen Müller', 'Teacher', '03023125101']] },
        { date1904: true }
      ),
    ]),
  ])('%s', async (description, content) => {
    expect((await preview(content)).rows).toMatchObject([
      { clientName: 'Jonas Weiß', birthDate: '2011-03-01', name: 'Jürgen Müller', role: 'Teacher', phone: '03023125101', email: null, problems: [] },
    ]);
  });
});

describe('a list in an old encoding', () => {
  const names = ['Jürgen Müller', 'Sören Köhler', 'José Muñoz', 'Anna Schäfer', 'Chloé Lefèvre', 'Özlem Acar', 'Jonas Weiß', 'François O’Brien'];
  const saved = (name, codePage) => Buffer.from(codePages.utils.encode(codePage, list(`Ida Roth,,${name},Aunt,`)));

  test.each([...names, 'Amt – § 31 „Hilfe“ … 5 €'])("%s is read from the country's Windows code page", async (name) => {
    expect((await preview(saved(name, 1252))).rows).toMatchObject([{ name, problems: [] }]);
  });

  test('one that Excel saved on a Mac is refused with the cause', async () => {
    const content = Buffer.from(codePages.utils.encode(10000, list(...names.map((name) => `Ida Roth,,${name},Aunt,`))));
    expect((await send(content)).error.message).toMatch(/^This file seems to be in an old character encoding/);
  });
});

describe('what is unclear', () => {
  test('03/04/2011 is asked about by name, unless the column settles it', async () => {
    const unclear = list('Ida Roth,03/04/2011,Pia Roth,Mother,');
    const birthDates = async (...request) => (await preview(...request)).rows.map(({ birthDate }) => birthDate);
    expect(await send(unclear, { skipProblems: true })).toMatchObject({ status: 400, error: { message: expect.stringContaining('“03/04/2011”') } });
    expect(await birthDates(unclear)).toEqual([null]);
    expect(await birthDates(unclear, { dateOrder: 'monthFirst' })).toEqual(['2011-03-04']);
    expect(await birthDates(`${unclear}\nOle Roth,25/12/2009,Pia Roth,Mother,`)).toEqual(['2011-04-03', '2009-12-25']);
  });

  test('of two sheets that are lists, the user chooses one', async () => {
    const sheet = (name) => [HEADINGS.split(','), ['Ida Roth', '', name, 'Aunt']];
    const book = workbook({ Cover: [['Contacts']], North: sheet('Pia'), South: sheet('Uta') });
    expect((await send(book)).error.message).toContain('“North” or “South”');
    expect((await preview(book, { sheet: 'South' })).rows).toMatchObject([{ name: 'Uta' }]);
  });

  test('columns with unknown headings can be mapped', async () => {
    const content = 'Who for;Whom;Remember\nIda Roth;Pia Roth;Works nights';
    expect((await preview(content)).columns[1]).toEqual({ heading: 'Whom', example: 'Pia Roth', target: null });
    expect((await preview(content, { mapping: 'clientName,name,' })).rows).toMatchObject([{ clientName: 'Ida Roth', name: 'Pia Roth', notes: null }]);
  });

  test('a row that could be either of two clients goes to neither', async () => {
    for (const birthDate of ['2010-01-01', '2012-01-01']) await org.addCase([], { clientName: 'Max Twin', birthDate });
    const { rows } = await preview(list('Max Twin,,Pia,Aunt,', '"Twin, Max",2012-01-01,Pia,Aunt,'));
    expect(rows).toMatchObject([{ problems: [expect.stringContaining('More than one case')] }, { problems: [], opensCase: false }]);
  });

  test.each([
    ['empty', '', 400, 'empty'],
    ['damaged', workbook({ List: [['Name']] }).subarray(0, 300), 400, 'damaged'],
    ['cut off', 'BEGIN:VCARD\nFN:Pia', 400, 'Card 1'],
    ['with an open quotation', list('"Ida Roth,,Pia,Aunt,'), 400, 'Row 2'],
    ['too long', list(...Array(20_001).fill('Ida Roth,,Pia,Aunt,')), 413, '20,000 rows'],
  ])('a file that is %s is refused with the cause', async (description, content, status, cause) => {
    expect(await send(content)).toMatchObject({ status, error: { message: expect.stringContaining(cause) } });
  });
});

describe("the organisation's list", () => {
  test('is stored whole or not at all, adds nothing the second time, and can be undone', async () => {
    const existing = await org.addCase([], { clientName: 'Lea Sommer', birthDate: '2010-05-09' });
    const sound = list('lea sommer,9.5.2010,Uta Sommer,Mother,030 1', 'Nil Acar,2012-02-02,Can Acar,Father,', 'Nil Acar,2012-02-02,Dr. Vogt,Doctor,');
    const before = await stored();

    const faulty = `${sound}\nNil Acar,31.2.2012,Su Acar,Aunt,1.51E+10`;
    expect((await preview(faulty)).rows[3].problems).toEqual([expect.stringContaining('1.51E+10'), expect.stringContaining('31.2.2012')]);
    expect(await send(faulty)).toMatchObject({ status: 400, error: { message: expect.stringContaining('Row 5') } });
    expect(await stored()).toEqual(before);

    const answers = await Promise.all([send(sound), send(sound)]);
    const { data } = answers.find((answer) => answer.data.id);
    expect(data.counts).toEqual({ new: 3, known: 0, problem: 0, cases: 1 });
    expect(await stored()).toEqual({ cases: before.cases + 1, contacts: before.contacts + 3 });
    expect(await org.admin.get('/people?q=uta')).toMatchObject([{ caseId: existing.id }]);
    expect(await org.admin.get('/admin/cases?q=acar')).toMatchObject([{ clientName: 'Nil Acar', birthDate: '2012-02-02' }]);

    const approver = await org.addWorker({ rights: { 'admin.approvals': 'write' } });
    expect((await approver.send('DELETE', `/imports/contacts/${data.id}`)).status).toBe(403);
    await org.admin.delete(`/imports/contacts/${data.id}`);
    expect(await stored()).toEqual(before);
    expect(await org.admin.get('/people?q=acar')).toEqual([]);
  });

  test('becomes searchable even if the server stopped just after storing it', async () => {
    const { data } = await send(list('Ute Stopp,,Kai Stopp,Uncle,'));
    await org.server.sql("DELETE FROM people WHERE name LIKE '% stopp %'");
    await org.server.sql('UPDATE contact_imports SET published = false, "createdAt" = 0 WHERE id = $1', [data.id]);
    await org.server.runJob('publishImports');
    expect(await org.admin.get('/people?q=stopp')).toMatchObject([{ name: 'Kai Stopp' }, { name: 'Ute Stopp' }]);
  });

  test.each([
    ['a contact is edited', 'Ada Early', (contact) => org.admin.patch(`/contacts/${contact.id}`, { version: 1, name: 'Someone Else' })],
    ['a case is given staff', 'Bea Later', ({ caseId }) => org.admin.put(`/cases/${caseId}/members/${org.admin.id}`)],
    ['a contact is added', 'Cem Third', ({ caseId }) => org.admin.post('/contacts', { caseId, name: 'Pia', role: 'Aunt' })],
  ])('stays, and is still known, once %s', async (description, name, touch) => {
    const content = list(`Client of ${name},,${name},Mother,`);
    const { data } = await send(content);
    await touch((await org.admin.get(`/contacts?q=${name}`))[0]);
    const before = await stored();
    expect((await org.admin.send('DELETE', `/imports/contacts/${data.id}`)).error.code).toBe('import_in_use');
    expect((await send(content)).data.counts).toMatchObject({ new: 0, known: 1 });
    expect(await stored()).toEqual(before);
  });
});

describe('an import into one case', () => {
  const cards =
    vCard(
      'VERSION:2.1',
      'N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:M=FCller;J=FC= ',
      'rgen;;;',
      'TEL;WORK;FAX:030 3',
      'TEL;HOME:030 2',
      'TEL;CELL;PREF:0151 1'
    ) +
    vCard('VERSION:3.0', 'FN:Dr. Eva Vogt', 'ORG:Practice\\, Mitte;Children', 'TITLE:Doc', ' tor', 'item1.EMAIL;type=INTERNET:vogt@example.org') +
    vCard('VERSION:4.0', 'FN:Can Acar', 'TEL;VALUE=uri;TYPE="voice,home":tel:+49-30-23125101', 'ADR:;;Lindenweg 4;Berlin;;10115;');

  test('reads cards of every version, with a grant only', async () => {
    const worker = await org.addWorker();
    const { id: caseId } = await org.addCase([worker]);
    expect((await send(cards, { caseId }, worker)).error.code).toBe('grant_required');
    await approve(org, worker, caseId);
    expect((await send(list('Ida Roth,,Pia,Aunt,'), {}, worker)).status).toBe(403);
    expect((await send(list('Ida Roth,,Pia,Aunt,'), { caseId }, worker)).error.message).toContain('another client');

    await send(cards, { caseId }, worker);
    expect(await worker.get(`/contacts?caseId=${caseId}`)).toMatchObject([
      { name: 'Can Acar', role: 'Contact', phone: '+49-30-23125101', address: 'Lindenweg 4, Berlin, 10115' },
      { name: 'Dr. Eva Vogt', role: 'Doctor', organisation: 'Practice, Mitte, Children', email: 'vogt@example.org' },
      { name: 'Jürgen Müller', phone: '0151 1', secondPhone: '030 2', notes: 'Fax or pager: 030 3', updatedBy: worker.id },
    ]);
  });

  test("an address book's export keeps its numbers, and its birthdays raise no question", async () => {
    const { id: caseId } = await org.addCase();
    const content = 'First Name,Last Name,Business Phone,Home Phone,Mobile Phone,Birthday\nPia,Null,,,0151 1,3/4/1980';
    expect(await preview(content, { caseId })).toMatchObject({ questions: [], rows: [{ name: 'Pia Null', phone: '0151 1', problems: [] }] });
  });

  test('a read-only field is refused by patch, import and restore alike', async () => {
    const worker = await org.addWorker({ rights: { 'contact.phone': 'read' } });
    const { id: caseId } = await org.addCase([worker]);
    await approve(org, worker, caseId);
    const { id } = await org.admin.post('/contacts', { caseId, name: 'Pia', role: 'Aunt', phone: '030 1' });
    expect((await worker.send('PATCH', `/contacts/${id}`, { version: 1, phone: '030 2' })).status).toBe(403);
    expect((await send(cards, { caseId }, worker)).status).toBe(403);
    await org.admin.delete(`/contacts/${id}`);
    expect((await worker.send('POST', `/contacts/${id}/restore`)).status).toBe(403);
  });
});
