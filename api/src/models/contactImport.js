import { DataTypes } from 'sequelize';
import { contactImportEntity } from '../../../common/entities/contacts.js';
import { defineModel } from '../db/defineModel.js';

export const ContactImport = defineModel(contactImportEntity, 'contact_imports', { newCaseIds: DataTypes.ARRAY(DataTypes.UUID) });
