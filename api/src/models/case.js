import { DataTypes } from 'sequelize';
import { caseEntity } from '../../../common/entities/cases.js';
import { defineModel } from '../db/defineModel.js';

export const Case = defineModel(caseEntity, 'cases', { nameWords: DataTypes.TEXT, fieldWords: DataTypes.JSONB });
