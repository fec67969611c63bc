import { applyForm } from '../services/formAnswers.js';
import { on } from '../services/signals.js';

on('entry.saving', applyForm);
