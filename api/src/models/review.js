import { reviewEntity } from '../../../common/entities/goals.js';
import { defineModel } from '../db/defineModel.js';

export const Review = defineModel(reviewEntity, 'reviews');
