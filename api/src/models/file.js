import { fileEntity } from '../../../common/entities/files.js';
import { defineModel } from '../db/defineModel.js';

export const File = defineModel(fileEntity, 'files');
