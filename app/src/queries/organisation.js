import { organisationEntity } from '../../../common/entities/organisation.js';
import { reloadMe } from '../services/session';
import { useMe } from '../services/signInState';
import { patchRecord } from './writing';

/** The one organisation, which comes with the signed-in user. */
export const organisation = {
  entity: organisationEntity,
  useOne: () => ({ data: useMe().organisation }),
  patch: (base, changes) => patchRecord(organisationEntity, '/organisation', base, changes).finally(reloadMe),
};
