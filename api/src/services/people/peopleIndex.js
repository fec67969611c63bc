import { fold } from '../../../../common/text.js';
import { sql } from '../../db/sql.js';
import { conflict } from '../../errors.js';
import { searchableDigits } from '../../utils/phoneNumbers.js';
import { asStoredWords, indexKeys, spellingsIn } from './words.js';

const wordsOf = (text) => spellingsIn(text ?? '').flat();

const indexRow = (kind, person, country) => {
  const [name, role, organisation] = [person.name, person.role, person.organisation].map(wordsOf);
  return {
    id: person.id,
    caseId: person.caseId,
    kind,
    archived: person.archived ?? false,
    sortName: fold(person.name),
    name: asStoredWords(name),
    role: asStoredWords(role),
    organisation: asStoredWords(organisation),
    phone: searchableDigits(person.phone, country),
    secondPhone: searchableDigits(person.secondPhone, country),
    keys: indexKeys([...name, ...role, ...organisation]),
  };
};

const store = async (rows) => {
  const stored = await sql`
    INSERT INTO people SELECT * FROM json_populate_recordset(NULL::people, ${JSON.stringify(rows)})
    ON CONFLICT (id) DO UPDATE SET
      archived = excluded.archived, "sortName" = excluded."sortName", name = excluded.name, role = excluded.role,
      organisation = excluded.organisation, phone = excluded.phone, "secondPhone" = excluded."secondPhone", keys = excluded.keys
    WHERE people.kind = excluded.kind RETURNING id`.all();
  // Callers choose ids, so a contact could come with that of a case.
  if (stored.length < rows.length) throw conflict('id_taken', 'This id is already in use.');
};

export const indexContacts = (contacts, country) => store(contacts.map((contact) => indexRow('contact', contact, country)));

export const indexClients = (cases, country) =>
  store(cases.map(({ id, clientName, phone }) => indexRow('client', { id, caseId: id, name: clientName, phone }, country)));
