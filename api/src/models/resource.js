import { resourceEntity } from '../../../common/entities/calendar.js';
import { defineModel } from '../db/defineModel.js';

export const Resource = defineModel(resourceEntity, 'resources');
