import { uploadForm as formOf } from '../../src/utils/uploadForm.js';

/** A form for `POST /files`, by default with a small scan. */
export const uploadForm = (fields, file) => formOf(fields, { name: 'scan.pdf', content: '%PDF-1.4 a scan', type: 'application/pdf', ...file });
