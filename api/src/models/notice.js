import { noticeEntity } from '../../../common/entities/contacts.js';
import { defineModel } from '../db/defineModel.js';

export const Notice = defineModel(noticeEntity, 'notices');
