import { proofEntity } from '../../../common/entities/calendar.js';
import { defineModel } from '../db/defineModel.js';

export const Proof = defineModel(proofEntity, 'proofs');
