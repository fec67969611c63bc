import { DataTypes } from 'sequelize';
import { userEntity } from '../../../common/entities/organisation.js';
import { defineModel } from '../db/defineModel.js';

export const User = defineModel(userEntity, 'users', { passwordHash: DataTypes.TEXT });
