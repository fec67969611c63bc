import * as calendar from './calendar.js';
import * as cases from './cases.js';
import * as contacts from './contacts.js';
import * as entries from './entries.js';
import * as files from './files.js';
import * as goals from './goals.js';
import * as organisation from './organisation.js';

const all = [cases, entries, goals, contacts, calendar, files, organisation].flatMap(Object.values);

/** The entities whose fields a role gives rights to, by name. */
export const entitiesWithRights = Object.fromEntries(all.filter((entity) => !entity.administered).map((entity) => [entity.name, entity]));
