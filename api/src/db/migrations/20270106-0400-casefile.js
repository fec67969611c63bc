export const up = (execute) =>
  execute(`
    ALTER TABLE cases
      ADD address text,
      ADD "customFields" jsonb NOT NULL DEFAULT '{}',
      ADD "fieldWords" jsonb NOT NULL DEFAULT '{}',
      ADD summary text,
      ADD warnings jsonb NOT NULL DEFAULT '[]',
      ADD "nextReviewDate" date,
      ADD "closedAt" bigint;

    CREATE TABLE case_forms (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      fields jsonb NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );

    CREATE TABLE procedures (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      name text COLLATE "und-x-icu" NOT NULL,
      description text,
      fields jsonb NOT NULL,
      active boolean NOT NULL DEFAULT true,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON procedures (name, id);

    CREATE INDEX ON log (at, id);
    CREATE INDEX ON log ("caseId", at, id) WHERE "caseId" IS NOT NULL;
    CREATE INDEX ON log ("userId", at, id);
    CREATE INDEX ON log (action, at, id);
  `);
