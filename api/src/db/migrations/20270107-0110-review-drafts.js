export const up = (execute) => execute(`CREATE INDEX ON reviews ("authorId") WHERE state = 'draft'`);
