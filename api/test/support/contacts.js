/** Gives a worker an approved grant for a case. */
export const approve = ({ admin }, worker, caseId) => admin.post('/contact-grants', { caseId, userId: worker.id });

export const importForm = (content, fields = {}) => {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.append(key, value);
  form.append('file', new Blob([content]), 'contacts');
  return form;
};

export const vCard = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
