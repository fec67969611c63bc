import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import libqp from 'libqp';
import { badInput } from '../../errors.js';

const HEADINGS = ['Name', 'Role', 'Organisation', 'Phone', 'Second phone', 'E-mail', 'Address', 'Notes'];
const USED_PROPERTY = /^(?:[\w-]+\.)?(?:FN|N|ROLE|TITLE|ORG|TEL|EMAIL|ADR|NOTE|VERSION)[;:]/i;

export const isVCard = (text) => /^[ \t]*BEGIN:\s*VCARD[ \t]*$/im.test(text);

// ical.js reads versions 3.0 and 4.0. Version 2.1 differs in two ways: parameters without a name, and quoted-printable values.
const asVersion3 = (line) => {
  const [, head, value] = line.match(/^((?:[^:"]|"[^"]*")*):(.*)$/s) ?? [];
  if (!head) return line;
  const [name, ...parameters] = head.match(/(?:[^;"]|"[^"]*")+/g);
  const charset = head.match(/CHARSET=([\w-]+)/i)?.[1] ?? 'utf-8';
  const decoded = /QUOTED-PRINTABLE/i.test(head) ? iconv.decode(libqp.decode(value), charset).replace(/\r?\n/g, '\\n') : value;
  const named = parameters.filter((one) => !/^(CHARSET|ENCODING)=/i.test(one)).map((one) => (one.includes('=') ? one : `TYPE=${one}`));
  return `${[name, ...named].join(';')}:${decoded}`;
};

const unfoldedLines = (card) => {
  const lines = [];
  for (const line of card.split(/\r*\n|\r/)) {
    const last = lines.at(-1) ?? '';
    if (/^[^:]*QUOTED-PRINTABLE/i.test(last) && last.trimEnd().endsWith('=')) lines[lines.length - 1] = last.trimEnd().slice(0, -1) + line;
    else if (/^[ \t]/.test(line) && lines.length) lines[lines.length - 1] += line.slice(1);
    else lines.push(line);
  }
  return lines;
};

const propertiesOf = (card) => {
  const lines = unfoldedLines(card).map((line) => line.trim());
  const used = lines.filter((line) => USED_PROPERTY.test(line)).map(asVersion3);
  const [, properties] = ICAL.parse(['BEGIN:VCARD', ...used, 'END:VCARD'].join('\r\n'));
  return properties.map(([name, parameters, , value]) => {
    const types = [parameters.type ?? []].flat().map((type) => type.toLowerCase());
    return { name, value, types, preferred: types.includes('pref') || parameters.pref === '1' };
  });
};

const joined = (value, separator) =>
  [value ?? []]
    .flat(2)
    .map((part) =>
      part
        .trim()
        .replace(/,$/, '')
        .replace(/\\(?=[":])/g, '')
    )
    .filter(Boolean)
    .join(separator);

const rowOf = (properties) => {
  const all = (wanted) => properties.filter(({ name }) => name === wanted).sort((a, b) => b.preferred - a.preferred);
  const texts = (list, separator = ', ') => [...new Set(list.map(({ value }) => joined(value, separator)).filter(Boolean))];
  const isVoice = ({ types }) => !types.includes('fax') && !types.includes('pager');
  const numbers = (list) => texts(list).map((number) => number.replace(/^tel:/i, '').replace(/;ext=/i, ' ext. '));

  const [phone, secondPhone, ...otherPhones] = numbers(all('tel').filter(isVoice));
  const [email, ...otherEmails] = texts(all('email')).map((address) => address.replace(/^mailto:/i, ''));
  const [address, ...otherAddresses] = texts(all('adr'));
  const [organisation] = texts(all('org'));
  const [family, given, middle, prefix, suffix] = [all('n')[0]?.value ?? []].flat();
  const name = texts(all('fn'))[0] ?? joined([prefix, given, middle, family, suffix].filter(Boolean), ' ');

  const labelled = (label, values) => values.map((value) => `${label}: ${value}`);
  const notes = [
    ...texts(all('note')),
    ...labelled('Phone', otherPhones),
    ...labelled('Fax or pager', numbers(all('tel').filter((number) => !isVoice(number)))),
    ...labelled('E-mail', otherEmails),
    ...labelled('Address', otherAddresses),
  ];
  // A phone shows a card without a name under whatever else it has.
  const shownName = name || organisation || email || phone;
  const [role] = texts([...all('title'), ...all('role')]);
  return [shownName, role, organisation, phone, secondPhone, email, address, notes.join('\n')].map((cell) => cell ?? '');
};

/** The cards of a file as a table: headings, then one row for each. What has no field of its own goes into the notes. */
export const readVCards = (text) => {
  const cards = text.split(/^[ \t]*BEGIN:\s*VCARD[ \t]*$/im).slice(1);
  const rows = cards.map((card, index) => {
    const refuse = (cause) => badInput({ file: `Card ${index + 1} of this file ${cause}. Export the contacts again.` });
    if (!/^[ \t]*END:\s*VCARD/im.test(card)) throw refuse('is cut off');
    try {
      return rowOf(propertiesOf(card));
    } catch {
      throw refuse('is damaged');
    }
  });
  return [HEADINGS, ...rows];
};
