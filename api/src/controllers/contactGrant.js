import * as z from 'zod';
import { contactEditGrantEntity, contactEntity } from '../../../common/entities/contacts.js';
import * as schemas from '../../../common/schemas.js';
import { contactGrants } from '../access/contactGrant.js';
import { sql } from '../db/sql.js';
import { route } from '../middleware/route.js';
import { approveUnasked, askForApproval, decide, decisionNames, pushDecisions } from '../services/contactGrants.js';

const grantQuery = schemas.listQuery({
  caseId: schemas.id,
  userId: schemas.id,
  state: contactEditGrantEntity.fields.state.schema,
  staff: schemas.flag,
});
const reason = schemas.text().trim().nullish();
const forApprovers = (fields) => ({ right: 'admin.approvals', body: z.strictObject({ reason, ...fields }) });

const heldByStaff = sql`(contact_grants."userId", contact_grants."caseId") IN (SELECT "userId", "caseId" FROM case_members)`;

const createGrant = async (viewer, values) => {
  if (!values.userId) return askForApproval(viewer, values);
  const grant = await approveUnasked(viewer, values);
  await pushDecisions(viewer, [grant]);
  return grant;
};

export default [
  route.get('/contact-grants', { right: null, query: grantQuery }, ({ viewer, query }) => {
    const { caseId, userId, state, staff } = query;
    return contactGrants.page(viewer, query, {
      filters: { caseId, userId, state },
      where: staff && heldByStaff,
      order: ['updatedAt'],
      // A queue is worked through from its oldest request.
      descending: state !== 'requested',
    });
  }),

  route.get('/contact-grants/count', { right: 'admin.approvals' }, () =>
    sql`SELECT count(*) AS requested FROM contact_grants WHERE state = 'requested'`.first()
  ),

  route.post('/contact-grants', { right: [contactEntity, 'case.phone', 'admin.approvals'] }, ({ viewer, body }) =>
    contactGrants.create(viewer, body, (values) => createGrant(viewer, values))
  ),

  route.post('/contact-grants/decide', forApprovers({ ids: schemas.ids, decision: z.enum(decisionNames) }), ({ viewer, body }) =>
    decide(viewer, body.ids, body.decision, body.reason || null)
  ),

  ...decisionNames.map((decision) =>
    route.post(`/contact-grants/:id/${decision}`, forApprovers(), async ({ viewer, params, body }) => {
      const [grant] = await decide(viewer, [params.id], decision, body.reason || null);
      return grant;
    })
  ),
];
