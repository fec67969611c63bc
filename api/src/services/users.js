import { same } from '../../../common/same.js';
import { users } from '../access/user.js';
import { conflict } from '../errors.js';
import { User } from '../models/user.js';
import { keepingAnAdministrator, requireRankFor } from './administrators.js';
import { announceRights } from './live/announce.js';
import { requireExisting } from './references.js';
import { emit } from './signals.js';
import { endSignInsOf } from './signIns.js';

const check = async ({ email, roleIds }, id) => {
  const holder = email && (await User.findOne({ where: { email }, attributes: ['id'], raw: true }));
  if (holder && holder.id !== id) {
    const message = 'Another account already has this e-mail address.';
    throw conflict('email_taken', message, { fields: { email: message } });
  }
  await requireExisting('roles', roleIds, 'roleIds', 'One of the chosen roles does not exist.');
};

// A password that an administrator chose is known to two people, so it only lasts until the first sign-in.
const withFirstPassword = (values, passwordHash) => ({
  ...values,
  password: undefined,
  ...(passwordHash && { passwordHash, mustChangePassword: true }),
});

export const addUser = async (viewer, values, passwordHash) => {
  await check(values, values.id);
  await requireRankFor(viewer, values.roleIds);
  return users.insert(viewer, withFirstPassword(values, passwordHash));
};

export const changeUser = (viewer, before, values, passwordHash) =>
  keepingAnAdministrator(async () => {
    await check(values, before.id);
    await requireRankFor(viewer, [...before.roleIds, ...(values.roleIds ?? [])]);
    const row = await users.update(viewer, before, withFirstPassword(values, passwordHash));
    // The lock screen signs in with the address that the app knows, so the app must hear of a new one.
    if (['roleIds', 'name', 'email'].some((key) => !same(row[key], before[key]))) await announceRights([row.id]);
    if (passwordHash || !row.active) await endSignInsOf(row.id);
    if (before.active && !row.active) await emit('user.deactivated', { viewer, row });
    return row;
  });
