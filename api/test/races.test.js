import { randomUUID } from 'node:crypto';
import { onPostgres } from './support/installation.js';
import { eventually } from './support/live.js';
import { PASSWORD, useOrganisation } from './support/organisation.js';

const org = useOrganisation();

test('two copies of one new user, sent at once, make one user', async () => {
  const user = { id: randomUUID(), name: 'Nora Lind', email: 'nora@example.org', password: PASSWORD, roleIds: [org.roles.Caseworker.id] };
  const answers = await Promise.all([1, 2, 3, 4].map(() => org.admin.send('POST', '/users', user)));
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect((await org.admin.get('/users')).filter(({ name }) => name === user.name)).toHaveLength(1);
});

// The embedded database runs one transaction at a time.
(onPostgres ? describe : describe.skip)('transactions that overlap', () => {
  const HERE = 'database = (SELECT oid FROM pg_database WHERE datname = current_database())';
  const WAITING = `SELECT count(*) FROM pg_locks WHERE NOT granted AND pid IN (SELECT pid FROM pg_locks WHERE ${HERE})`;

  const waitingCount = async () => Number((await org.server.sql(WAITING))[0].count);

  /** Keeps a table from being written until `waiters` transactions wait for a lock, then runs `last` and lets go. */
  const holdTable = async (table, waiters, last = '') => {
    const released = org.server.sql(`
      DO $$ BEGIN
        SET LOCAL deadlock_timeout = '20s';
        LOCK TABLE ${table} IN SHARE MODE;
        FOR tick IN 1..500 LOOP EXIT WHEN (${WAITING}) >= ${waiters}; PERFORM pg_sleep(0.01); END LOOP;
        ${last}
      END $$`);
    const held = `SELECT FROM pg_locks WHERE ${HERE} AND relation = '${table}'::regclass AND mode = 'ShareLock' AND granted`;
    await eventually(async () => (await org.server.sql(held)).length, `the lock on ${table}`);
    return { released };
  };

  test('the loser of a deadlock runs again', async () => {
    const anna = await org.addWorker();
    const { id } = await anna.post('/entries', { caseId: (await org.addCase([anna])).id, type: 'daily', text: 'Home visit.' });
    const { released } = await holdTable('log', 1, `PERFORM FROM entries WHERE id = '${id}' FOR UPDATE;`);
    expect(await anna.patch(`/entries/${id}`, { version: 1, state: 'final' })).toMatchObject({ state: 'final', version: 2 });
    await released;
  });

  test('an action is not left with someone who leaves the case while it is stored', async () => {
    const [anna, ben] = [await org.addWorker(), await org.addWorker()];
    const { id: caseId } = await org.addCase([anna, ben]);
    // The action is written but not committed when the leaving begins.
    const { released } = await holdTable('log', 2);
    const storing = anna.post('/actions', { caseId, text: 'Ask for a bus pass', responsibleUserId: ben.id });
    await eventually(waitingCount, 'the action to wait');
    await org.admin.delete(`/cases/${caseId}/members/${ben.id}`);
    await released;
    expect(await anna.get(`/actions/${(await storing).id}`)).toMatchObject({ responsibleUserId: null });
  });
});
