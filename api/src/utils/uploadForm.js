/** A multipart form for `POST /files`, to send with apiClient. */
export const uploadForm = (fields, { name, content, type }) => {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append('file', new Blob([content], { type }), name);
  return form;
};
