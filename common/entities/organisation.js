import * as z from 'zod';
import { defineEntity } from '../defineEntity.js';
import * as field from '../fields.js';
import { limits } from '../limits.js';
import { levels } from '../rights.js';
import * as schemas from '../schemas.js';

const isTimeZone = (timeZone) => {
  try {
    return /^[A-Z]/i.test(timeZone) && Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
};

export const organisationEntity = defineEntity('organisation', {
  label: 'Organisation',
  administered: true,
  fields: {
    name: field.name('Name', { required: true }),
    timeZone: field.name('Time zone', { required: true, schema: schemas.name.refine(isTimeZone, 'must be a zone such as Europe/Berlin') }),
    country: field.name('Country', {
      required: true,
      schema: schemas.name.toUpperCase().regex(/^[A-Z]{2}$/, 'must be a two-letter code such as DE'),
    }),
    idleMinutes: field.integer('Minutes until the app locks', { least: 1, most: 480, default: 15 }),
  },
});

export const userEntity = defineEntity('user', {
  label: 'User',
  administered: true,
  fields: {
    orgId: field.derived('Organisation'),
    name: field.name('Name', { required: true }),
    email: field.email('E-mail address', { required: true, schema: schemas.email.toLowerCase() }),
    password: field.password('Password', { required: true }),
    roleIds: field.ids('Roles'),
    active: field.boolean('Active', { default: true }),
    mustChangePassword: field.boolean('Must change password', { server: true }),
    createdAt: field.instant('Joined', { server: true }),
  },
});

export const roleEntity = defineEntity('role', {
  label: 'Role',
  administered: true,
  fields: {
    name: field.name('Name', { required: true }),
    rights: field.json('Rights', { required: true, schema: z.record(schemas.text(limits.name), z.enum(levels)) }),
  },
});

export const groupEntity = defineEntity('group', {
  label: 'Group',
  administered: true,
  fields: {
    name: field.name('Name', { required: true }),
    memberUserIds: field.ids('Staff', { virtual: true }),
    caseIds: field.ids('Cases', { virtual: true }),
  },
});
