import { can } from '../../../../common/rights.js';
import { appointments } from '../../queries/appointments';
import { useMe, useRights } from '../../services/signInState';
import { periodFrom } from '../../utils/spans';
import { dateOf } from '../../utils/time';
import { useNow } from '../../utils/useNow';

export const useTodaysAppointments = () => {
  const me = useMe();
  const enabled = can(useRights(), 'appointment.start');
  const date = dateOf(useNow());
  return { enabled, date, query: appointments.useAll({ userId: me.id, ...periodFrom(date, 1) }, { enabled }) };
};
