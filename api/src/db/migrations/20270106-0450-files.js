export const up = (execute) =>
  execute(`
    CREATE TABLE files (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid REFERENCES cases,
      "groupId" uuid REFERENCES groups,
      "forDraft" boolean NOT NULL DEFAULT false,
      "entryId" uuid REFERENCES entries,
      attached boolean NOT NULL DEFAULT false,
      name text NOT NULL,
      "storagePath" text,
      mime text NOT NULL,
      size integer NOT NULL,
      "uploadedBy" uuid NOT NULL REFERENCES users,
      at bigint NOT NULL,
      "removedAt" bigint,
      "removedBy" uuid REFERENCES users,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CHECK (("caseId" IS NULL) <> ("groupId" IS NULL)),
      CHECK (("storagePath" IS NULL) = ("removedAt" IS NOT NULL))
    );
    CREATE INDEX ON files ("caseId", at, id) WHERE "caseId" IS NOT NULL;
    CREATE INDEX ON files ("groupId", at, id) WHERE "groupId" IS NOT NULL;
    CREATE INDEX ON files ("entryId") WHERE "entryId" IS NOT NULL;
    CREATE INDEX ON files (at) WHERE "forDraft";

    CREATE TABLE discarded_files ("storagePath" text PRIMARY KEY);
  `);
