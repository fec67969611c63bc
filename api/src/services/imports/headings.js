import { columnTargets, joinedTargets } from '../../../../common/importColumns.js';
import { foldedWords } from '../../../../common/text.js';

const usualHeadings = {
  clientName: 'client, case, case name, child, young person, service user, klient, klientin, klient in, fall, kind, name des klienten',
  clientFirstName: 'client given name, client forename, klient vorname',
  clientLastName: 'client surname, client family name, klient nachname',
  birthDate: 'birth date, date of birth, dob, born, birthday, client date of birth, client dob, geburtsdatum, geboren, geb, geb datum, geburtstag',
  name: 'contact, full name, display name, person, kontakt, kontaktperson, ansprechpartner, ansprechperson',
  firstName: 'given name, forename, vorname',
  lastName: 'surname, family name, nachname, familienname',
  role: 'relation, relationship, relationship to client, function, job title, position, rolle, beziehung, funktion',
  organisation: 'organization, org, company, institution, agency, einrichtung, firma',
  phone: 'telephone, tel, landline, home phone, phone 1, telefon, telefonnummer, rufnummer, festnetz',
  secondPhone: 'phone 2, other phone, work phone, business phone, mobile, mobile phone, cell, cell phone, telefon 2, mobil, handy',
  callingRestriction: 'restriction',
  email: 'mail, e-mail address, e-mail adresse',
  address: 'street, postcode, postal code, zip, city, town, adresse, anschrift, straße, plz, ort, wohnort',
  notes: 'note, comment, comments, remarks, notiz, notizen, bemerkung, bemerkungen',
  guardian: 'legal guardian, sorgeberechtigt, vormund',
  emergency: 'emergency, notfallkontakt',
  confidential: 'vertraulich',
};

// "Client's name", "client_name", "ClientName" and "Name of the client" come to the same letters.
const FILLERS = new Set(['s', 'of', 'the', 'number', 'no', 'nr']);
const wordsOf = (heading) => foldedWords(heading.replace(/\(.*\)/, '')).filter((word) => !FILLERS.has(word));
const readingsOf = (heading) => {
  const words = wordsOf(heading);
  const withoutContact = words.filter((word) => word !== 'contact' && word !== 'kontakt');
  return [words, withoutContact, words.toReversed()].map((reading) =>
    reading
      .join('')
      .replace(/number$/, '')
      .replace(/^contact(?=.)/, '')
  );
};

const targetsByHeading = new Map(
  Object.entries(usualHeadings).flatMap(([target, others]) =>
    [target, columnTargets[target], ...others.split(', ')].map((heading) => [readingsOf(heading)[0], target])
  )
);

const LONGEST_HEADING = 60;

export const targetOf = (heading) =>
  (heading.length <= LONGEST_HEADING &&
    readingsOf(heading)
      .map((reading) => targetsByHeading.get(reading))
      .find(Boolean)) ||
  null;

/** What each column is taken for, or null. Of two phone columns the first is the phone and the other the second phone. */
export const guessMapping = (headings, isForOneCase) => {
  const targets = headings.map(targetOf);
  const isPhone = (target) => target === 'phone' || target === 'secondPhone';
  const phoneColumns = ['phone', 'secondPhone'].flatMap((wanted) => [...targets.keys()].filter((index) => targets[index] === wanted));
  return targets.map((target, index) => {
    // In a list that names no client, a birthday is the contact's own.
    if (target === 'birthDate' && isForOneCase && !targets.some((other) => other?.startsWith('client'))) return null;
    if (isPhone(target)) return ['phone', 'secondPhone'][phoneColumns.indexOf(index)] ?? 'notes';
    return target in joinedTargets || targets.indexOf(target) === index ? target : null;
  });
};

export const ROWS_ABOVE_HEADINGS = 50;

/** The row near the top that holds the headings, and how many it names; a title may stand above it. */
export const findHeadings = (rows) => {
  const counts = rows.slice(0, ROWS_ABOVE_HEADINGS).map((cells) => new Set(cells.map(targetOf).filter(Boolean)).size);
  const known = Math.max(0, ...counts);
  return { index: counts.indexOf(known), known };
};
