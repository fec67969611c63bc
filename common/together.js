import * as z from 'zod';
import { clientResponses } from './clientVoice.js';
import { actionEntity } from './entities/goals.js';
import { limits } from './limits.js';
import * as schemas from './schemas.js';
import { signatureSchema } from './signature.js';

export const UNLOCK_TRIES = 5;
export const MOST_ITEMS = 50;

export const startSchema = z.strictObject({
  entryId: schemas.id.nullish(),
  goalIds: schemas.ids.optional(),
  actionIds: schemas.ids.optional(),
  displayName: schemas.name.nullish(),
});

const statement = z.strictObject({ name: schemas.name, text: schemas.filled(schemas.text()) });

const rating = z.strictObject({ goalId: schemas.id, value: schemas.integer(0, 10), note: schemas.text().nullish() });

const agreement = z
  .strictObject({
    text: schemas.filled(schemas.text()),
    goalId: schemas.id.nullish(),
    dueDate: schemas.date.nullish(),
    responsible: actionEntity.fields.responsible.schema.nullish(),
    responsibleName: schemas.name.nullish(),
  })
  .refine(({ responsible, responsibleName }) => responsible !== 'other' || responsibleName, 'need the name of the person who is responsible');

/** What the client's device may change in the draft. */
export const visitPatchSchema = z.strictObject({
  version: schemas.version,
  text: schemas.text(limits.entryText).optional(),
  clientWords: schemas.text().nullish(),
  statements: z.array(statement).max(MOST_ITEMS).optional(),
  clientRatings: z
    .array(rating)
    .max(limits.listItems)
    .refine((list) => new Set(list.map(({ goalId }) => goalId)).size === list.length, 'must not rate the same goal twice')
    .optional(),
  agreements: z.array(agreement).max(MOST_ITEMS).optional(),
  doneActionIds: schemas.ids.optional(),
  clientResponse: z.enum(Object.keys(clientResponses)).nullish(),
  clientComment: schemas.text().nullish(),
  signature: signatureSchema.nullish(),
});

export const visitKeys = Object.keys(visitPatchSchema.shape).filter((key) => key !== 'version');

export const firstNameOf = (name) => name?.trim().split(/\s+/)[0];

/** A goal as it is put to the client. */
export const wordingOf = (goal) => goal.clientWording ?? goal.title;

/** Who does an agreed step, given what the `client` and the `worker` are called. Undefined if nobody was named. */
export const whoIsResponsible = ({ responsible, responsibleName, responsibleUserName }, { client, worker }) =>
  ({ client, staff: firstNameOf(responsibleUserName) ?? worker, other: responsibleName })[responsible];
