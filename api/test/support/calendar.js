import { SIGNATURE } from './together.js';

/** The instant of a winter day and time in Berlin. */
export const berlin = (date, clock) => Date.parse(`${date}T${clock}:00+01:00`);

export const spanOn = (date, from, to) => ({ start: berlin(date, from), end: berlin(date, to) });

/** Ways to fill an organisation's calendar, all in one new category. */
export const calendarOf = async ({ admin }) => {
  const category = await admin.post('/time-categories', { name: 'Direct contact' });

  const appointment = (person, fields) => ({ title: 'Home visit', categoryId: category.id, participantUserIds: [person.id], ...fields });
  const record = (person, fields) => person.post('/time-records', { categoryId: category.id, ...fields });
  const submit = async (person, fields) => (await person.post('/time-records/submit', { ids: [(await record(person, fields)).id] }))[0];

  return {
    category,
    appointment,
    record,
    submit,
    plan: (person, fields) => person.post('/appointments', appointment(person, fields)),
    addResource: (name = 'Room 1') => admin.post('/resources', { name, kind: 'Room' }),
  };
};

/** The request that signs these records for March 2025. */
export const proofOf = (records, fields) => ({
  caseId: records[0].caseId,
  periodFrom: '2025-03-01',
  periodTo: '2025-03-31',
  timeRecordIds: records.map(({ id }) => id),
  totalMinutes: records.reduce((total, { minutes }) => total + minutes, 0),
  signature: SIGNATURE,
  ...fields,
});
