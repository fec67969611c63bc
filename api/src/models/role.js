import { roleEntity } from '../../../common/entities/organisation.js';
import { defineModel } from '../db/defineModel.js';

export const Role = defineModel(roleEntity, 'roles');
