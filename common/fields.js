import * as z from 'zod';
import { limits } from './limits.js';
import * as schemas from './schemas.js';

/**
 * The kinds of field. Each takes a label and options:
 *   required  must be sent on create and cannot be emptied
 *   default   stored when it is left out; the field is then never null
 *   fixed     sent on create only
 *   server    set by the server, never sent
 *   virtual   not a column of the entity's table
 *   link      says where the record belongs, so it is shown with the record and has no right of its own
 *   follows   has no right of its own but that of another field: 'authorId', or 'entry.text' for another entity
 *   secret    never part of an answer
 *   untracked left out of the history
 *   teamOnly  shown only to people on the case, not in the register
 *   perKey    an object whose keys are fields defined at run time, each with the right `entity.<key>`; a patch merges keys
 *   schema    replaces the kind's own
 */
const kind =
  (kindName, column, schema, defaults) =>
  (label, options = {}) => ({
    kind: kindName,
    column,
    label,
    schema: typeof schema === 'function' ? schema(options) : schema,
    ...defaults,
    ...options,
  });

export const name = kind('name', 'text', schemas.name);
export const names = kind('names', 'json', z.array(schemas.name).max(limits.listItems), { default: [] });
export const text = kind('text', 'text', ({ most, required }) => (required ? schemas.filled(schemas.text(most)) : schemas.text(most)));
export const email = kind('email', 'text', schemas.email);
export const phone = kind('phone', 'text', schemas.phone);
export const password = kind('password', 'text', schemas.password, { secret: true, virtual: true });
export const date = kind('date', 'date', schemas.date);
export const instant = kind('instant', 'bigint', schemas.instant);
export const integer = kind('integer', 'integer', ({ least = 0, most = 2 ** 31 - 1 }) => schemas.integer(least, most));
export const boolean = kind('boolean', 'boolean', z.boolean(), { default: false });
/** `choices` maps each stored value to its label. */
export const choice = kind('choice', 'text', ({ choices }) => z.enum(Object.keys(choices)));
export const id = kind('id', 'uuid', schemas.id);
export const ids = kind('ids', 'uuids', schemas.ids, { default: [] });
export const link = kind('id', 'uuid', schemas.id, { link: true, fixed: true });
export const json = kind('json', 'json', z.never());
/** Worked out by the query that reads the record. */
export const derived = kind('derived', 'json', z.never(), { server: true, virtual: true });
