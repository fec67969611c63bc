import { appointmentEntity } from '../../../common/entities/calendar.js';
import { can } from '../../../common/rights.js';
import { anyOf, sql } from '../db/sql.js';
import { Appointment } from '../models/appointment.js';
import { createStore } from './createStore.js';
import { myCaseIds, myGroupIds, onMyCases } from './membership.js';
import { categoryName } from './timeCategory.js';

export const withParticipant = (userId) => sql`appointments."participantUserIds" @> ARRAY[${userId}::uuid]`;

export const withCase = (caseId) => sql`appointments."caseIds" @> ARRAY[${caseId}::uuid]`;

/**
 * An appointment belongs to its participants and to the staff of its cases and its group; with neither, also to whoever planned it.
 * Of its cases, each reader sees those that they are on. Its live events are sent in reactions/calendar.js.
 */
export const appointments = createStore({
  entity: appointmentEntity,
  model: Appointment,
  scope: (viewer) =>
    anyOf(
      withParticipant(viewer.id),
      sql`appointments."caseIds" && ARRAY(${myCaseIds(viewer)})`,
      sql`appointments."groupId" = ANY(ARRAY(${myGroupIds(viewer)}))`,
      sql`appointments."createdBy" = ${viewer.id} AND appointments."groupId" IS NULL AND appointments."caseIds" = '{}'`
    ),
  columns: (viewer) => sql`
    ${categoryName(sql`appointments."categoryId"`)} AS "categoryName",
    (SELECT name FROM groups WHERE id = appointments."groupId") AS "groupName",
    (SELECT name FROM resources WHERE id = appointments."resourceId") AS "resourceName",
    ARRAY(
      SELECT json_build_object('id', id, 'clientName', "clientName", 'status', status) FROM cases
      WHERE id = ANY(appointments."caseIds") AND ${onMyCases(viewer, sql`cases.id`)} ORDER BY array_position(appointments."caseIds", id)
    ) AS cases,
    ARRAY(
      SELECT json_build_object('id', id, 'name', name, 'active', active) FROM users WHERE id = ANY(appointments."participantUserIds") ORDER BY name
    ) AS participants,
    ARRAY(SELECT id FROM time_records WHERE "appointmentId" = appointments.id AND "userId" = ${viewer.id} ORDER BY start) AS "myTimeRecordIds"`,
  shape: (viewer, row) => ({
    ...row,
    // Why a client's appointment fell through is part of their case.
    cancelReason: row.caseIds.length && !row.cases.length ? null : row.cancelReason,
    caseIds: row.cases.map(({ id }) => id),
    cases: row.cases.map(({ id, clientName }) => ({ id, clientName: can(viewer.rights, 'case.clientName') ? clientName : undefined })),
  }),
  caseOf: (row) => row.caseIds[0],
});
