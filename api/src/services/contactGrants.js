import { can, mergeRights } from '../../../common/rights.js';
import { countOf } from '../../../common/text.js';
import { requireRight } from '../access/checks.js';
import { contactGrants, isApprover, onApprovableCases } from '../access/contactGrant.js';
import { refuseIfClosed, stillAssigned } from '../access/membership.js';
import { sql } from '../db/sql.js';
import { conflict, forbidden, notFound } from '../errors.js';
import { groupBy } from '../utils/groupBy.js';
import { announce } from './live/announce.js';
import { writeLog } from './log.js';
import { sendPush } from './push.js';

const undecided = { endedAs: null, decidedBy: null, decisionReason: null };

const activeUsersWith = async (right, level) => {
  const users = await sql`SELECT id, (SELECT json_agg(rights) FROM roles WHERE id = ANY("roleIds")) AS rights FROM users WHERE active`.all();
  return users.filter(({ rights }) => can(mergeRights(rights ?? []), right, level)).map(({ id }) => id);
};

// The row may not exist yet, so the lock is on the pair: two requests at once still make one.
const lockGrant = async ({ userId, caseId }) => {
  await sql`SELECT pg_advisory_xact_lock(hashtext(${userId + caseId}))`.run();
  return sql`SELECT * FROM contact_grants WHERE "userId" = ${userId} AND "caseId" = ${caseId} FOR NO KEY UPDATE`.first();
};

const change = (viewer, grant, values) => contactGrants.update(viewer, grant, { ...values, updatedAt: Date.now() });

const save = (viewer, grant, keys, values) =>
  grant ? change(viewer, grant, values) : contactGrants.insert(viewer, { ...keys, ...values, updatedAt: Date.now() });

const approvedBy = (viewer) => ({ ...undecided, state: 'approved', decidedBy: viewer.id });

const requireApprovableCase = async (viewer, caseId) => {
  const found = await sql`SELECT status FROM cases WHERE id = ${caseId} AND ${onApprovableCases(viewer, sql`id`)}`.first();
  if (!found) throw notFound('Case');
  return found;
};

// An approval must not lie in wait for someone who might join the case one day.
const requireOnCase = async (viewer, { userId, caseId }) => {
  const isOnCase = await sql`
    SELECT 1 FROM case_members JOIN users ON users.id = "userId"
    WHERE "userId" = ${userId} AND "caseId" = ${caseId} AND active AND ${stillAssigned(viewer.today)} FOR SHARE OF case_members`.first();
  if (isOnCase || (await activeUsersWith(['admin.approvals', 'admin.cases'], 'read')).includes(userId)) return;
  throw conflict('not_on_case', 'This worker is not on the case. Assign them first.');
};

export const askForApproval = async (viewer, { id, caseId, reason = null }) => {
  refuseIfClosed(await requireApprovableCase(viewer, caseId));
  const grant = await lockGrant({ userId: viewer.id, caseId });
  if (grant && grant.state !== 'revoked') return grant;
  const request = await save(viewer, grant, { id, caseId, userId: viewer.id }, { ...undecided, state: 'requested', reason });
  await sendPush(viewer, await activeUsersWith('admin.approvals', 'write'), {
    kind: 'grant.requested',
    text: `${viewer.name} asks for approval to edit a case's contacts.`,
    subject: { type: 'contactGrant', id: request.id },
  });
  return request;
};

export const approveUnasked = async (viewer, { id, caseId, userId }) => {
  requireRight(viewer, 'admin.approvals', 'write');
  await requireApprovableCase(viewer, caseId);
  await requireOnCase(viewer, { userId, caseId });
  const grant = await lockGrant({ userId, caseId });
  return grant?.state === 'approved' ? grant : save(viewer, grant, { id, caseId, userId }, approvedBy(viewer));
};

/** Tells each worker once about the decisions on their grants. */
export const pushDecisions = async (viewer, grants) => {
  const outcomeOf = (grant) => grant.endedAs ?? grant.state;
  for (const batch of groupBy(grants, (grant) => grant.userId + outcomeOf(grant)).values()) {
    const [{ userId, caseId }] = batch;
    await sendPush(viewer, [userId], {
      kind: `grant.${outcomeOf(batch[0])}`,
      text: `${viewer.name} ${outcomeOf(batch[0])} your editing of contacts for ${countOf(batch.length, 'case')}.`,
      subject: { type: 'caseContacts', id: caseId },
      caseId,
    });
  }
};

const decisions = {
  approve: async (viewer, grant) => {
    if (grant.state === 'approved') return grant;
    await requireOnCase(viewer, grant);
    return change(viewer, grant, approvedBy(viewer));
  },
  decline: (viewer, grant, reason) => {
    if (grant.state === 'approved') throw conflict('already_approved', 'This request has been approved meanwhile. Revoke it instead.');
    return decisions.revoke(viewer, grant, reason);
  },
  revoke: (viewer, grant, reason = null) => {
    if (grant.state === 'revoked') return grant;
    const endedAs = grant.state === 'requested' ? 'declined' : 'revoked';
    return change(viewer, grant, { state: 'revoked', endedAs, decidedBy: viewer.id, decisionReason: reason });
  },
};

export const decisionNames = Object.keys(decisions);

/** Decides on all of the grants or on none. Repeating a decision changes nothing. */
export const decide = async (viewer, ids, decision, reason) => {
  const decided = [];
  const changed = [];
  for (const id of ids.toSorted()) {
    const before = await contactGrants.find(viewer, id, { lock: true });
    const after = await decisions[decision](viewer, before, reason);
    decided.push(await contactGrants.presentWritten(viewer, after));
    if (after.version !== before.version) changed.push(after);
  }
  await pushDecisions(viewer, changed);
  return decided;
};

/** Ends a user's grants and requests: for one case, or for all. */
export const endGrants = async (viewer, { userId, caseId = null }) => {
  const grants = await sql`
    SELECT * FROM contact_grants WHERE "userId" = ${userId} AND "caseId" = coalesce(${caseId}, "caseId") AND state <> 'revoked'
    FOR NO KEY UPDATE`.all();
  for (const grant of grants) await change(viewer, grant, { ...undecided, state: 'revoked', endedAs: 'left' });
};

// One statement, since an import may touch thousands of cases.
const recordOwnGrants = async (viewer, caseIds) => {
  const recorded = await sql`
    INSERT INTO contact_grants (id, "caseId", "userId", state, "decidedBy", "updatedAt", "createdBy", "createdAt")
    SELECT gen_random_uuid(), unnest(${caseIds}::uuid[]), ${viewer.id}, 'approved', ${viewer.id}, ${Date.now()}, ${viewer.id}, ${Date.now()}
    ON CONFLICT ON CONSTRAINT contact_grants_one_each DO UPDATE SET state = 'approved', "endedAs" = NULL, "decisionReason" = NULL,
      "decidedBy" = excluded."decidedBy", "updatedAt" = excluded."updatedAt", version = contact_grants.version + 1
    RETURNING id, "caseId"`.all();
  for (const { id, caseId } of recorded) await writeLog(viewer, 'created', { caseId, entity: 'contactEditGrant', recordId: id });
  await announce({ event: 'grant.changed', ...recorded[0] }, { holdersOf: 'admin.approvals' });
};

/** Refuses unless the viewer may edit these cases' contacts. Gives the cases in which they only may as an approver. */
export const checkGrants = async (viewer, caseIds) => {
  const approved = await sql`
    SELECT "caseId" FROM contact_grants WHERE "userId" = ${viewer.id} AND "caseId" = ANY(${caseIds}) AND state = 'approved' FOR SHARE`.all();
  const granted = new Set(approved.map(({ caseId }) => caseId));
  const missing = caseIds.filter((caseId) => !granted.has(caseId));
  if (missing.length && !isApprover(viewer)) {
    throw forbidden("Changing this case's contact details needs an administrator's approval. Ask for it under Contacts.", 'grant_required');
  }
  return missing;
};

/** Comes before every change of contact details. An approver needs nobody's leave, and their grant is recorded as their own decision. */
export const requireGrants = async (viewer, caseIds) => {
  const missing = await checkGrants(viewer, caseIds);
  if (missing.length) await recordOwnGrants(viewer, missing);
};
