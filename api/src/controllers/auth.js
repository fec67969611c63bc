import { passwordForm, setupForm, signInForm } from '../../../common/accountForms.js';
import { entitiesWithRights } from '../../../common/entities/index.js';
import { adminRights, levelOf } from '../../../common/rights.js';
import { sql } from '../db/sql.js';
import { inTransaction } from '../db/transaction.js';
import { badInput, notSignedIn, Refusal } from '../errors.js';
import { route } from '../middleware/route.js';
import { User } from '../models/user.js';
import { writeLog } from '../services/log.js';
import { hashPassword, userWithPassword } from '../services/passwords.js';
import { needsSetup, setUp } from '../services/setup.js';
import { describeViewer, endSignIn, endSignInsOf, renewSignIn, startSignIn } from '../services/signIns.js';

const open = { who: 'anyone', right: null };
// Without a transaction: hashing must not hold the database, and a wrong guess must stay counted.
const passwordInput = ({ schema, fields }) => ({ body: schema, labels: fields, transaction: false });

const everyRight = [
  ...Object.keys(adminRights),
  ...Object.values(entitiesWithRights).flatMap(({ name, rightFields }) => rightFields.map((key) => `${name}.${key}`)),
];

export default [
  route.get('/health', open, async () => {
    await sql`SELECT 1`.run();
    return { status: 'ok' };
  }),

  route.get('/setup', open, async () => ({ needed: await needsSetup() })),

  route.post('/setup', { ...open, ...passwordInput(setupForm) }, ({ body, request }) => setUp(body, request.ip)),

  route.post('/auth/sign-in', { ...open, ...passwordInput(signInForm) }, async ({ body, request }) => {
    const user = await userWithPassword({ ...body, address: request.ip });
    const wrong = notSignedIn('The e-mail address or the password is wrong.', 'wrong_password');
    if (!user) throw wrong;
    return inTransaction(async () => {
      // The password may have been changed while it was being checked.
      if (!(await sql`SELECT 1 FROM users WHERE id = ${user.id} AND "passwordHash" = ${user.passwordHash} FOR SHARE`.first())) throw wrong;
      await writeLog(user, 'signed in');
      return startSignIn(user.id);
    });
  }),

  route.post(
    '/auth/password',
    { who: 'staff, before a password change', right: null, ...passwordInput(passwordForm) },
    async ({ viewer, body, request }) => {
      if (!(await userWithPassword({ email: viewer.email, password: body.currentPassword, address: request.ip }))) {
        const message = 'The current password is wrong.';
        throw new Refusal(401, 'wrong_password', message, { fields: { currentPassword: message } });
      }
      if (body.newPassword === body.currentPassword) throw badInput({ newPassword: 'New password must differ from the current one.' });
      const passwordHash = await hashPassword(body.newPassword);
      return inTransaction(async () => {
        await User.update({ passwordHash, mustChangePassword: false }, { where: { id: viewer.id } });
        await endSignInsOf(viewer.id);
        await writeLog(viewer, 'changed password');
        return startSignIn(viewer.id);
      });
    }
  ),

  route.post('/auth/renew', { who: 'any token', right: null }, ({ viewer }) => renewSignIn(viewer)),

  route.post('/auth/sign-out', { who: 'any token', right: null }, async ({ viewer }) => {
    await endSignIn(viewer.signInId);
    await writeLog(viewer, 'signed out');
  }),

  route.get('/me', { who: 'staff, before a password change', right: null }, ({ viewer }) => ({
    ...describeViewer(viewer),
    rights: { ...viewer.rights, ...Object.fromEntries(everyRight.map((key) => [key, levelOf(viewer.rights, key)])) },
  })),
];
