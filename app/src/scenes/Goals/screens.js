import Agreements from './Agreements';
import Goal from './Goal';
import GoalForm from './GoalForm';
import ReviewEditor from './ReviewEditor';
import Reviews from './Reviews';

export default {
  Goal: { component: Goal, path: 'goals/:goalId', tab: 'Cases' },
  GoalForm: { component: GoalForm, path: 'goal-form/:caseId/:goalId?', tab: 'Cases', fullScreen: true },
  Agreements: { component: Agreements, path: 'agreements/:caseId', tab: 'Cases' },
  Reviews: { component: Reviews, path: 'reviews/:caseId', tab: 'Cases' },
  ReviewEditor: { component: ReviewEditor, path: 'review-form/:caseId/:reviewId?', tab: 'Cases', fullScreen: true },
};
