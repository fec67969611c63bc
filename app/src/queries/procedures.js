import { caseFormEntity, procedureEntity } from '../../../common/entities/cases.js';
import { useData } from './reading';
import { recordsAt } from './records';
import { patchRecord } from './writing';

export const procedures = recordsAt('/procedures', procedureEntity, ['procedure.changed']);

const events = ['caseForm.changed'];
const caseForms = recordsAt('/case-fields', caseFormEntity, events);

/** The one record that lists the organisation's own case fields. */
export const caseForm = {
  entity: caseFormEntity,
  useOne: (id, options) => useData('/case-fields', undefined, { events, staleTime: Infinity, ...options }),
  patch: (base, changes) => caseForms.written(patchRecord(caseFormEntity, '/case-fields', base, changes)),
};

export const useCaseFields = (options) => caseForm.useOne(undefined, options).data?.fields ?? [];
