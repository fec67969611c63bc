import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js';

const understand = (typed, country) => parsePhoneNumberFromString(typed, isSupportedCountry(country) ? country : undefined);

// Emergency and service numbers such as 112 or 116 111 only connect without a country code.
const LONGEST_SHORT_CODE = 6;

/** What follows `tel:` for a number as it was typed, or null without one. */
export const numberToDial = (typed, country) => {
  if (!typed) return null;
  const digits = parseDigits(typed);
  const number = digits.length > LONGEST_SHORT_CODE && understand(typed, country);
  if (!number || !number.isValid()) return `${typed.startsWith('+') ? '+' : ''}${digits}`;
  return number.getURI().slice('tel:'.length);
};

/** The digits that every way of writing a number has in common: no country code, no leading zero. */
export const significantDigits = (typed, country) => understand(typed, country)?.nationalNumber ?? parseDigits(typed).replace(/^0+/, '');
