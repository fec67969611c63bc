import { ratingEntity } from '../../../common/entities/goals.js';
import { defineModel } from '../db/defineModel.js';

export const Rating = defineModel(ratingEntity, 'ratings');
