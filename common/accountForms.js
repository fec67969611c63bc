import * as z from 'zod';
import { organisationEntity, userEntity } from './entities/organisation.js';
import * as field from './fields.js';
import { limits } from './limits.js';
import * as schemas from './schemas.js';

const defineForm = (fields) => ({ fields, schema: z.object(Object.fromEntries(Object.entries(fields).map(([key, { schema }]) => [key, schema]))) });

// The rule for new passwords must not lock out, or give a hint about, an existing one.
const existingPassword = (label) => field.password(label, { schema: schemas.text(limits.name).min(1), existing: true });

export const setupForm = defineForm({
  setupCode: field.name('Set-up code'),
  orgName: field.name('Name of the organisation'),
  timeZone: organisationEntity.fields.timeZone,
  country: organisationEntity.fields.country,
  name: field.name('Your name'),
  email: userEntity.fields.email,
  password: userEntity.fields.password,
});

export const signInForm = defineForm({ email: userEntity.fields.email, password: existingPassword('Password') });

export const unlockForm = defineForm({ password: existingPassword('Password') });

export const passwordForm = defineForm({ currentPassword: existingPassword('Current password'), newPassword: field.password('New password') });
