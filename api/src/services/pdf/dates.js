import { formatDate } from '../../../../common/dates.js';
import { dateIn, formatInstantIn } from '../../utils/zonedTime.js';

// In the organisation's zone. A hidden or missing instant prints nothing.
export const dayOf = (instant, viewer) => Number.isFinite(instant) && formatDate(dateIn(instant, viewer.organisation.timeZone));

export const whenOf = (instant, viewer) => Number.isFinite(instant) && formatInstantIn(instant, viewer.organisation.timeZone);
