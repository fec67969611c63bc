import { HOUR } from '../../../common/dates.js';
import { berlin, calendarOf, proofOf } from '../support/calendar.js';
import { SECRET } from '../support/routeTable.js';

// One member serves every row, and their time must not overlap.
let hoursTaken = 0;
const freeHour = () => {
  const start = berlin('2025-03-03', '00:00') + hoursTaken++ * HOUR;
  return { start, end: start + HOUR };
};

const withCalendar = (request) => async (world) => request({ ...world, ...(await calendarOf(world)) });
const row = (rights, outsider, request) => ({ rights, outsider, request: withCalendar(request) });

const onAppointment = (action, body, ...rights) =>
  row(['appointment.*', ...rights], 404, async ({ member, caseId, plan }) => {
    const { id } = await plan(member, { ...freeHour(), title: SECRET, caseIds: [caseId] });
    return [`/appointments/${id}${action}`, body];
  });

const onRecord = (body, ...rights) =>
  row(['timeRecord.*', ...rights], 404, async ({ member, caseId, record }) => [
    `/time-records/${(await record(member, { ...freeHour(), caseId })).id}`,
    body,
  ]);

const onBooking = (body) =>
  row(['booking.*', 'booking.end'], 403, async ({ member, addResource }) => [
    `/bookings/${(await member.post('/bookings', { ...freeHour(), resourceId: (await addResource()).id })).id}`,
    body,
  ]);

const unsigned = async ({ member, caseId, submit }) => proofOf([await submit(member, { ...freeHour(), caseId })]);
const onProof = (action, ...rights) =>
  row(['proof.*', ...rights], 404, async (world) => [`/proofs/${(await world.member.post('/proofs', await unsigned(world))).id}${action}`]);

const settingRows = (path, fields) => {
  const address = async ({ admin }) => `${path}/${(await admin.post(path, fields)).id}`;
  return {
    [`GET ${path}`]: row([], 200, () => [path]),
    [`GET ${path}/:id`]: row([], 200, async (world) => [await address(world)]),
    [`POST ${path}`]: row(['admin.settings'], 403, () => [path, fields]),
    [`PATCH ${path}/:id`]: row(['admin.settings'], 403, async (world) => [await address(world), { version: 1, active: false }]),
  };
};

export default {
  ...settingRows('/time-categories', { name: 'Travel' }),
  ...settingRows('/resources', { name: 'Van', kind: 'Vehicle' }),

  'GET /appointments': row(['appointment.*', 'appointment.start'], 200, async ({ member, caseId, plan }) => {
    const { start, end } = await plan(member, { ...freeHour(), title: SECRET, caseIds: [caseId] });
    return [`/appointments?from=${start}&to=${end}&userId=${member.id}`];
  }),
  'GET /appointments/:id': onAppointment(''),
  'POST /appointments': row(['appointment.*', 'appointment.title'], 404, ({ member, caseId, appointment }) => [
    '/appointments',
    appointment(member, { ...freeHour(), caseIds: [caseId] }),
  ]),
  'PATCH /appointments/:id': onAppointment('', { version: 1, specialist: true }, 'appointment.specialist'),
  'POST /appointments/:id/confirm': onAppointment('/confirm', undefined, 'appointment.state'),
  'POST /appointments/:id/cancel': onAppointment('/cancel', { reason: 'Ill' }, 'appointment.state', 'appointment.cancelReason'),
  'POST /appointments/:id/record-time': onAppointment('/record-time', undefined, 'appointment.state', 'appointment.end', 'timeRecord.*'),

  'GET /bookings': row(['booking.*', 'booking.end'], 200, () => ['/bookings?from=0']),
  // The outsider may book too, and takes the slot first.
  'POST /bookings': {
    ...row(['booking.*', 'booking.start'], 200, async ({ addResource }) => ['/bookings', { ...freeHour(), resourceId: (await addResource()).id }]),
    status: 409,
  },
  'PATCH /bookings/:id': onBooking({ version: 1, ...freeHour() }),
  'DELETE /bookings/:id': onBooking(),

  'GET /time-records': row(['timeRecord.*', 'timeRecord.caseId'], 404, ({ caseId }) => [`/time-records?caseId=${caseId}`]),
  'GET /time-records/:id': onRecord(),
  'POST /time-records': row(['timeRecord.*', 'timeRecord.caseId'], 404, ({ caseId, category }) => [
    '/time-records',
    { ...freeHour(), caseId, categoryId: category.id },
  ]),
  'PATCH /time-records/:id': onRecord({ version: 1, specialist: true }, 'timeRecord.specialist'),
  'DELETE /time-records/:id': onRecord(undefined, 'timeRecord.minutes'),
  'POST /time-records/submit': row(['timeRecord.*', 'timeRecord.state'], 404, async ({ member, record }) => [
    '/time-records/submit',
    { ids: [(await record(member, freeHour())).id] },
  ]),

  'GET /proofs': row(['proof.*'], 404, ({ caseId }) => [`/proofs?caseId=${caseId}`]),
  'GET /proofs/:id': onProof(''),
  'GET /proofs/:id/pdf': onProof('/pdf'),
  'POST /proofs': row(['proof.*', 'proof.signaturePath', 'timeRecord.state'], 404, async (world) => ['/proofs', await unsigned(world)]),
  'POST /proofs/:id/confirm': onProof('/confirm', 'proof.state', 'proof.confirmedBy'),
};
