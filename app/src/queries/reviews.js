import { reviewEntity } from '../../../common/entities/goals.js';
import { can } from '../../../common/rights.js';
import { useRights } from '../services/signInState';
import { useAllRows, useData } from './reading';
import { recordsAt } from './records';

export const reviews = recordsAt('/reviews', reviewEntity, ['review.changed']);

export const reviewPdfPath = (id) => `/reviews/${id}/pdf`;

// Never kept: a new report must not start from the period of the one before.
export const useDefaultPeriod = (caseId, options) => useData(`/cases/${caseId}/review-period`, undefined, { gcTime: 0, ...options });

/** My cases whose review is near or overdue. */
export const useDueReviews = () =>
  useAllRows('/reviews/due', undefined, { events: ['case.changed'], enabled: can(useRights(), 'case.nextReviewDate') });
