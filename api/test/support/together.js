import { apiClient } from '../../src/utils/apiClient.js';

// prettier-ignore
export const SIGNATURE = [[[0.1, 0.8], [0.2, 0.2], [0.3, 0.8]], [[0.4, 0.5], [0.8, 0.6]]];

export const addDraft = (worker, caseId, fields) => worker.post('/entries', { caseId, type: 'daily', text: 'Mila went to school.', ...fields });

/** Signs the worker in on a further device and hands that over. `write` patches the draft from its current version. */
export const handOver = async ({ server, signIn }, worker, choice) => {
  const device = apiClient(server.url, (await (await signIn(worker)).post('/together', choice)).token);
  const write = async (changes) => device.patch('/together', { version: (await device.get('/together')).entry.version, ...changes });
  return { ...device, write };
};

export const changeEntry = async (worker, id, changes) =>
  worker.patch(`/entries/${id}`, { version: (await worker.get(`/entries/${id}`)).version, ...changes });

/** A whole visit, up to the final entry. */
export const writeTogether = async (organisation, worker, caseId, written) => {
  const { id } = await addDraft(worker, caseId);
  await (await handOver(organisation, worker, { entryId: id })).write(written);
  return changeEntry(worker, id, { state: 'final' });
};

/** A worker with a case, its goal in the client's words, and a draft. `secret` is put wherever the client must not see it. */
export const prepareVisit = async (organisation, secret = 'For staff only') => {
  const anna = await organisation.addWorker({ name: 'Anna Keller' });
  const { id: caseId } = await organisation.addCase([anna]);
  const goal = await anna.post('/goals', {
    caseId,
    title: 'School',
    indicator: secret,
    targetDate: '2199-01-01',
    clientWording: 'I want to be at school',
    scaleLow: 'I stay at home',
    scaleHigh: 'I go every day',
  });
  await anna.post('/actions', { goalId: goal.id, text: secret });
  await anna.post('/ratings', { goalId: goal.id, value: 2, note: secret });
  const { id: entryId } = await addDraft(anna, caseId);
  return { anna, caseId, goalId: goal.id, entryId, stored: () => anna.get(`/entries/${entryId}`) };
};
