import { createHash, timingSafeEqual } from 'node:crypto';
import { entitiesWithRights } from '../../../common/entities/index.js';
import { config } from '../config.js';
import { sql } from '../db/sql.js';
import { inTransaction } from '../db/transaction.js';
import { conflict, forbidden } from '../errors.js';
import { Organisation } from '../models/organisation.js';
import { Role } from '../models/role.js';
import { TimeCategory } from '../models/timeCategory.js';
import { User } from '../models/user.js';
import { writeLog } from './log.js';
import { requireKnownCountry } from './organisation.js';
import { hashPassword } from './passwords.js';
import { secretNamed } from './secrets.js';
import { startSignIn } from './signIns.js';
import { throttled } from './throttle.js';

// Every appointment and time record needs a category, so a new team starts with some.
const FIRST_CATEGORIES = ['Direct contact', 'Team and documentation', 'Travel'];

const everyEntityAt = (level) => Object.fromEntries(Object.keys(entitiesWithRights).map((name) => [`${name}.*`, level]));

const digest = (text) => createHash('sha256').update(text).digest();

export const needsSetup = async () => (await Organisation.count()) === 0;

export const setupCode = async () => config.setupCode ?? secretNamed('setup', 12);

const refuseIfSetUp = async () => {
  if (!(await needsSetup())) throw conflict('already_set_up', 'This server is already set up. Please sign in.');
};

export const setUp = async (form, address) => {
  await refuseIfSetUp();
  requireKnownCountry(form);
  const isRight = await throttled({ subject: 'setup', address }, async () => timingSafeEqual(digest(form.setupCode), digest(await setupCode())));
  if (!isRight) throw forbidden('The set-up code is wrong. Use the link that the server printed when it started.', 'wrong_setup_code');
  const passwordHash = await hashPassword(form.password);

  return inTransaction(async () => {
    await sql`LOCK TABLE organisations IN EXCLUSIVE MODE`.run();
    await refuseIfSetUp();
    await Organisation.create({ name: form.orgName, timeZone: form.timeZone, country: form.country });
    const [administrator] = await Role.bulkCreate([
      { name: 'Administrator', rights: { ...everyEntityAt('write'), 'admin.*': 'write' } },
      { name: 'Caseworker', rights: everyEntityAt('write') },
      { name: 'Read-only', rights: everyEntityAt('read') },
    ]);
    await TimeCategory.bulkCreate(FIRST_CATEGORIES.map((name) => ({ name })));
    const user = await User.create({ name: form.name, email: form.email, passwordHash, roleIds: [administrator.id] });
    await writeLog(user, 'signed in');
    return startSignIn(user.id);
  });
};
