import { AsYouType, isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js';

// Emergency and service numbers such as 112 or 116 111 only connect without a country code.
const LONGEST_SHORT_CODE = 6;
// Anything shorter may be a local number that was written without its area code.
const SHORTEST_WITH_AREA_CODE = 9;

const known = (country) => (isSupportedCountry(country) ? country : undefined);

const understand = (typed, country) => parsePhoneNumberFromString(typed, known(country));

const NUMBER = /\+?\p{Nd}(?:[\s()./\p{Pd}]*\p{Nd})*(?:\s*(?:ext\.?|x)\s*\d+)?/giu;

/** People add remarks, as in "030 23125101 (from 9)". Their digits must not be dialled. */
const numberIn = (typed) => {
  const runs =
    typed
      .replace(/\p{Cf}/gu, '')
      .replace(/\+[\s(]+/, '+')
      .match(NUMBER) ?? [];
  return runs.find((run) => parseDigits(run).length > LONGEST_SHORT_CODE) ?? runs[0] ?? '';
};

/** What follows `tel:` for a number as it was typed, or null without one. */
export const numberToDial = (typed, country) => {
  if (!typed) return null;
  const written = numberIn(typed);
  const digits = parseDigits(written);
  const number = digits.length > LONGEST_SHORT_CODE && understand(written, country);
  const isLocal = number && digits === number.nationalNumber && number.formatNational().startsWith('0');
  if (!number || !number.isPossible() || isLocal) return `${written.startsWith('+') ? '+' : ''}${digits}`;
  return number.getURI().slice('tel:'.length);
};

/** The digits that every way of writing a number, or its beginning, has in common: no country code, no leading zero. */
export const significantDigits = (typed, country) => {
  const reader = new AsYouType(known(country));
  reader.input(typed.replace(/[^+\p{N}]/gu, ''));
  return (reader.getNumber()?.nationalNumber ?? parseDigits(typed)).replace(/^0+/, '');
};

/** Contains the significant digits of the number, and any run of its digits as they were typed. */
export const searchableDigits = (typed, country) => {
  if (!typed) return '';
  const digits = parseDigits(typed);
  const national = understand(numberIn(typed), country)?.nationalNumber ?? '';
  return digits.includes(national) ? digits : `${digits} ${national}`;
};

/** A spreadsheet takes a phone number for a quantity, and drops its leading zero or plus sign. This puts it back. */
export const withLostPrefix = (digits, country) => {
  if (digits.length < SHORTEST_WITH_AREA_CODE) return digits;
  const number = understand(digits, country);
  if (number?.isValid() && number.nationalNumber === digits) return number.formatNational().startsWith('0') ? `0${digits}` : digits;
  return understand(`+${digits}`)?.isValid() ? `+${digits}` : digits;
};
