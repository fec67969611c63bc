import { randomUUID } from 'node:crypto';
import DataLoader from 'dataloader';
import { mergeRights } from '../../../common/rights.js';
import { currentTransaction } from '../db/context.js';
import { sql } from '../db/sql.js';
import { notSignedIn } from '../errors.js';
import { remember } from '../utils/remember.js';
import { dateIn } from '../utils/zonedTime.js';
import { announceSignInEnded } from './live/announce.js';
import { issueToken, TOKEN_LIFE_MS } from './tokens.js';

// Keyed by the roles' whole text, so it is never out of date. Requests then share what is worked out from the rights.
const rightsFrom = remember((roles) => Object.freeze(mergeRights(JSON.parse(roles) ?? [])));

const readViewers = async (signInIds) => {
  const rows = await sql`
    SELECT users.id, users.name, users.email, users."roleIds", users."mustChangePassword", users."createdAt",
      sign_ins.id AS "signInId", sign_ins."limitedTo", sign_ins."expiresAt",
      (SELECT json_agg(rights)::text FROM roles WHERE id = ANY(users."roleIds")) AS rights,
      (SELECT row_to_json(organisation) FROM (SELECT id, version, name, "timeZone", country, "idleMinutes" FROM organisations) organisation)
        AS organisation
    FROM sign_ins JOIN users ON users.id = sign_ins."userId"
    WHERE sign_ins.id = ANY(ARRAY(SELECT unnest(${signInIds}::uuid[]))) AND users.active`.all();
  const today = rows.length && dateIn(Date.now(), rows[0].organisation.timeZone);
  return signInIds.map((signInId) => {
    const row = rows.find((candidate) => candidate.signInId === signInId);
    return row && { ...row, rights: rightsFrom(row.rights), today };
  });
};

// Requests that arrive together share one query. Nothing is cached, so a change of rights holds from the next request.
const viewers = new DataLoader(readViewers, { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 100 });

/** Who is behind a sign-in, with their rights as they are now. Undefined once the sign-in has ended. */
export const loadViewer = async (signInId) => (currentTransaction() ? (await readViewers([signInId]))[0] : viewers.load(signInId));

export const describeViewer = ({ id, name, email, roleIds, mustChangePassword, rights, organisation }) => ({
  id,
  orgId: organisation.id,
  name,
  email,
  roleIds,
  active: true,
  mustChangePassword,
  rights,
  organisation,
});

// Whoever holds a limited token is not the user, and learns nothing about them.
const answerFor = (viewer, expiresAt) => ({
  token: issueToken(viewer.signInId, expiresAt),
  expiresAt,
  expiresIn: TOKEN_LIFE_MS,
  user: viewer.limitedTo ? undefined : describeViewer(viewer),
});

/** `limitedTo` makes a limited sign-in: it says what its tokens open, and only routes for such tokens accept them. */
export const startSignIn = async (userId, limitedTo = null) => {
  const id = randomUUID();
  const expiresAt = Date.now() + TOKEN_LIFE_MS;
  await sql`
    INSERT INTO sign_ins (id, "userId", "limitedTo", "expiresAt", "createdAt")
    VALUES (${id}, ${userId}, ${limitedTo && JSON.stringify(limitedTo)}, ${expiresAt}, ${Date.now()})`.run();
  const viewer = await loadViewer(id);
  if (!viewer) throw notSignedIn();
  return answerFor(viewer, expiresAt);
};

export const renewSignIn = async (viewer) => {
  const expiresAt = Date.now() + TOKEN_LIFE_MS;
  await sql`UPDATE sign_ins SET "expiresAt" = ${expiresAt} WHERE id = ${viewer.signInId}`.run();
  return answerFor(viewer, expiresAt);
};

const endWhere = async (condition) => {
  for (const { id } of await sql`DELETE FROM sign_ins WHERE ${condition} RETURNING id`.all()) await announceSignInEnded(id);
};

/** Ends a sign-in, and with it all its tokens and sockets. */
export const endSignIn = (signInId) => endWhere(sql`id = ${signInId}`);

export const endSignInsOf = (userId) => endWhere(sql`"userId" = ${userId}`);
