import { caseEntity } from '../../../common/entities/cases.js';
import { recordsAt } from './records';

export const cases = recordsAt('/cases', caseEntity, ['case.changed', 'group.changed']);
