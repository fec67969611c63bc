import { DataTypes } from 'sequelize';
import { contactEntity } from '../../../common/entities/contacts.js';
import { defineModel } from '../db/defineModel.js';

export const Contact = defineModel(contactEntity, 'contacts', { importId: DataTypes.UUID, importKey: DataTypes.TEXT });
