import { defineForm } from './defineForm.js';
import { organisationEntity, userEntity } from './entities/organisation.js';
import * as field from './fields.js';
import { limits } from './limits.js';
import * as schemas from './schemas.js';

const required = { required: true };

// The rule for new passwords must not lock out, or give a hint about, an existing one.
const existingPassword = (label) => field.password(label, { ...required, schema: schemas.text(limits.name).min(1) });

export const setupForm = defineForm({
  setupCode: field.name('Set-up code', required),
  orgName: field.name('Name of the organisation', required),
  timeZone: organisationEntity.fields.timeZone,
  country: organisationEntity.fields.country,
  name: field.name('Your name', required),
  email: userEntity.fields.email,
  password: userEntity.fields.password,
});

export const signInForm = defineForm({ email: userEntity.fields.email, password: existingPassword('Password') });

export const unlockForm = defineForm({ password: existingPassword('Password') });

export const passwordForm = defineForm({
  currentPassword: existingPassword('Current password'),
  newPassword: field.password('New password', required),
});
