import { entryEntity } from '../../../common/entities/entries.js';
import { defineModel } from '../db/defineModel.js';

export const Entry = defineModel(entryEntity, 'entries');
