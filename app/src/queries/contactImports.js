import { MINUTE } from '../../../common/dates.js';
import { contactImportEntity } from '../../../common/entities/contacts.js';
import { api } from '../services/api';
import { startUpload } from '../services/files';
import { recordsAt } from './records';

const PATH = '/imports/contacts';

export const contactImports = recordsAt(PATH, contactImportEntity, ['contact.updated']);

const upload = (path, file, { mapping, ...choices }) =>
  startUpload(path, { ...choices, mapping: mapping?.map((target) => target ?? '').join(',') }, file).answer;

/** `choices` are `caseId`, the corrected `mapping`, and the answers to the preview's questions. */
export const previewImport = (file, choices) => upload(`${PATH}?preview=true`, file, choices);

export const runImport = (file, choices) => contactImports.written(upload(PATH, file, choices));

// Taking back a long list outlasts the usual wait for an answer.
export const undoImport = (id) => contactImports.written(api.delete(`${PATH}/${id}`, undefined, { timeout: MINUTE }));
