import { SECRET } from '../support/routeTable.js';

const newGoal = (caseId) => ({ caseId, title: SECRET, indicator: SECRET, targetDate: '2199-01-01' });
const addGoal = ({ member, caseId }) => member.post('/goals', newGoal(caseId));
const addAction = ({ member, caseId }) => member.post('/actions', { caseId, text: SECRET, dueDate: '2020-01-01', responsibleUserId: member.id });
const addRating = async (world) => world.member.post('/ratings', { goalId: (await addGoal(world)).id, value: 3, note: SECRET });
const addReview = ({ member, caseId }, state) => member.post('/reviews', { caseId, assessment: SECRET, state });

const forTheTeam = (rights, request) => ({ rights, outsider: 404, request });
const acrossMyCases = (rights, request) => ({ rights, outsider: 200, request });

export default {
  'GET /goals': forTheTeam(['goal.*'], ({ caseId }) => [`/goals?caseId=${caseId}`]),
  'GET /goals/:id': forTheTeam(['goal.*'], async (world) => [`/goals/${(await addGoal(world)).id}`]),
  'GET /goals/:id/history': forTheTeam(['goal.*'], async (world) => [`/goals/${(await addGoal(world)).id}/history`]),
  'POST /goals': forTheTeam(['goal.*', 'goal.indicator'], ({ caseId }) => ['/goals', newGoal(caseId)]),
  'PATCH /goals/:id': forTheTeam(['goal.status'], async (world) => [`/goals/${(await addGoal(world)).id}`, { version: 1, status: 'reached' }]),
  'POST /goals/order': forTheTeam(['goal.position'], async (world) => ['/goals/order', { caseId: world.caseId, ids: [(await addGoal(world)).id] }]),

  'GET /actions': forTheTeam(['action.*'], async (world) => [`/actions?goalId=${(await addGoal(world)).id}`]),
  'GET /actions/due': acrossMyCases(['action.dueDate', 'action.done', 'action.responsible'], (world) =>
    addAction(world).then(() => ['/actions/due'])
  ),
  'GET /actions/:id': forTheTeam(['action.*'], async (world) => [`/actions/${(await addAction(world)).id}`]),
  'POST /actions': forTheTeam(['action.text'], async (world) => ['/actions', { goalId: (await addGoal(world)).id, text: 'Call the school' }]),
  'PATCH /actions/:id': forTheTeam(['action.done'], async (world) => [`/actions/${(await addAction(world)).id}`, { version: 1, done: true }]),
  'DELETE /actions/:id': forTheTeam(['action.dueDate'], async (world) => [`/actions/${(await addAction(world)).id}`]),

  'GET /ratings': forTheTeam(['rating.*'], async (world) => [`/ratings?goalId=${(await addRating(world)).goalId}`]),
  'GET /ratings/:id': forTheTeam(['rating.*'], async (world) => [`/ratings/${(await addRating(world)).id}`]),
  'POST /ratings': forTheTeam(['rating.value'], async (world) => ['/ratings', { goalId: (await addGoal(world)).id, value: 0 }]),
  'POST /ratings/:id/withdraw': forTheTeam(['rating.value', 'rating.note'], async (world) => [`/ratings/${(await addRating(world)).id}/withdraw`]),
  'GET /cases/:id/developments': forTheTeam(['rating.value', 'rating.at'], ({ caseId }) => [`/cases/${caseId}/developments`]),

  'GET /reviews': forTheTeam(['review.*'], ({ caseId }) => [`/reviews?caseId=${caseId}`]),
  'GET /reviews/due': acrossMyCases(['case.nextReviewDate'], async ({ member, caseId }) => {
    await member.patch(`/cases/${caseId}`, { version: (await member.get(`/cases/${caseId}`)).version, nextReviewDate: '2020-01-01' });
    return ['/reviews/due'];
  }),
  'GET /cases/:id/review-period': forTheTeam(['review.*'], ({ caseId }) => [`/cases/${caseId}/review-period`]),
  'GET /reviews/:id': forTheTeam(['review.*'], async (world) => [`/reviews/${(await addReview(world, 'final')).id}`]),
  'GET /reviews/:id/pdf': forTheTeam(['review.*'], async (world) => [`/reviews/${(await addReview(world, 'final')).id}/pdf`]),
  'POST /reviews': forTheTeam(['review.*', 'case.nextReviewDate'], ({ caseId }) => ['/reviews', { caseId, nextReviewDate: '2199-01-01' }]),
  'PATCH /reviews/:id': forTheTeam(['review.clientView'], async (world) => [
    `/reviews/${(await addReview(world)).id}`,
    { version: 1, clientView: 'Fine.' },
  ]),
  'DELETE /reviews/:id': forTheTeam(['review.assessment'], async (world) => [`/reviews/${(await addReview(world)).id}`]),
};
