import { contactEditGrantEntity } from '../../../common/entities/contacts.js';
import { defineModel } from '../db/defineModel.js';

export const ContactGrant = defineModel(contactEditGrantEntity, 'contact_grants');
