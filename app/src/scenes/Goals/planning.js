import dayjs from 'dayjs';
import { canWrite } from '../../../../common/rights.js';
import { firstNameOf } from '../../../../common/together.js';
import { useRights } from '../../services/signInState';

export const clientOf = (theCase) => firstNameOf(theCase?.clientName) ?? 'Client';

export const titleOf = (goal) => goal.title ?? 'Goal';

/** Gives `may(entity, ...keys)`: whether the user can change those fields in this case. A closed case is read-only. */
export const useMayChange = (theCase) => {
  const rights = useRights();
  return (entity, ...keys) => theCase?.status !== 'closed' && keys.every((key) => canWrite(rights, entity, key));
};

/** To someone who may not see the status, every goal is. */
export const isPursued = ({ status = 'active' }) => status === 'active';

/** The usual length of a help plan. */
export const halfAYearFromNow = () => dayjs().add(6, 'month').format('YYYY-MM-DD');
