import { roleEntity } from '../../../common/entities/organisation.js';
import { recordsAt } from './records';

export const roles = recordsAt('/roles', roleEntity, ['role.changed']);
