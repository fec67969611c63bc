import { organisationEntity } from '../../../common/entities/organisation.js';
import { defineModel } from '../db/defineModel.js';

export const Organisation = defineModel(organisationEntity, 'organisations');
