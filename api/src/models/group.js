import { groupEntity } from '../../../common/entities/organisation.js';
import { defineModel } from '../db/defineModel.js';

export const Group = defineModel(groupEntity, 'groups');
