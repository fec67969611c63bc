export const up = (execute) => execute('ALTER TABLE contact_imports ADD published boolean NOT NULL DEFAULT false');
