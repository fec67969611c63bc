import { groupEntity } from '../../../common/entities/organisation.js';
import { recordsAt } from './records';

export const groups = recordsAt('/groups', groupEntity, ['group.changed']);
