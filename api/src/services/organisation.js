import { isSupportedCountry } from 'libphonenumber-js';
import { organisations } from '../access/organisation.js';
import { badInput } from '../errors.js';

/** Under a code such as UK for GB, phone numbers would silently go without their country. */
export const requireKnownCountry = ({ country }) => {
  if (country && !isSupportedCountry(country)) throw badInput({ country: 'Country must be one with phone numbers of its own, such as DE or GB.' });
};

export const changeOrganisation = (viewer, organisation, values) => {
  requireKnownCountry(values);
  return organisations.update(viewer, organisation, values);
};
