import { adminRights, allows, levelOf, mergeRights } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { conflict, forbidden } from '../errors.js';

const isAdministrator = ({ rights }) => ['admin.users', 'admin.roles'].every((key) => allows(mergeRights(rights), key, 'write'));

/** Whoever manages users but not roles could otherwise give themselves every right, or take over an administrator's account. */
export const requireRankFor = async (viewer, roleIds = []) => {
  if (allows(viewer.rights, 'admin.roles', 'write')) return;
  const roles = await sql`SELECT rights FROM roles WHERE id = ANY(${roleIds})`.all();
  const outranks = ({ rights }) => Object.keys(adminRights).some((key) => !allows(viewer.rights, key, levelOf(rights, key)));
  if (roles.some(outranks)) throw forbidden('This involves administration rights that you do not have. Ask someone who manages roles.');
};

/** Runs a change of users or roles, and refuses it if nobody would be left who can manage them. */
export const keepingAnAdministrator = async (change) => {
  // Two administrators removing each other at the same moment would each see the other remain.
  await sql`SELECT pg_advisory_xact_lock(hashtext('administrators'))`.run();
  const result = await change();
  const combinations = await sql`
    SELECT ARRAY(SELECT rights FROM roles WHERE id = ANY("roleIds")) AS rights FROM users WHERE active GROUP BY "roleIds"`.all();
  if (!combinations.some(isAdministrator)) {
    throw conflict('last_administrator', 'This would leave nobody who can manage users and roles. Make someone else an administrator first.');
  }
  return result;
};
