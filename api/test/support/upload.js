/** A multipart form for `POST /files`. */
export const uploadForm = (fields, { name = 'scan.pdf', content = '%PDF-1.4 a scan', type = 'application/pdf' } = {}) => {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append('file', new Blob([content], { type }), name);
  return form;
};
