import { DataTypes } from 'sequelize';
import { actionEntity } from '../../../common/entities/goals.js';
import { defineModel } from '../db/defineModel.js';

// `returnsTo` is the absent colleague whose action a substitute holds.
export const Action = defineModel(actionEntity, 'actions', { returnsTo: DataTypes.UUID });
