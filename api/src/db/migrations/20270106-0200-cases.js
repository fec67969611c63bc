export const up = (execute) =>
  execute(`
    CREATE TABLE cases (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "clientName" text COLLATE "und-x-icu" NOT NULL,
      "nameWords" text NOT NULL,
      "birthDate" date,
      phone text,
      status text NOT NULL DEFAULT 'open',
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON cases ("clientName", id);

    CREATE TABLE case_members (
      "caseId" uuid NOT NULL REFERENCES cases,
      "userId" uuid NOT NULL REFERENCES users,
      until date,
      "joinedAt" bigint NOT NULL,
      PRIMARY KEY ("userId", "caseId")
    );
    CREATE INDEX ON case_members ("caseId");
    CREATE INDEX ON case_members (until) WHERE until IS NOT NULL;

    CREATE TABLE groups (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      name text COLLATE "und-x-icu" NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );

    CREATE TABLE group_members (
      "groupId" uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
      "userId" uuid NOT NULL REFERENCES users,
      "joinedAt" bigint NOT NULL,
      PRIMARY KEY ("userId", "groupId")
    );
    CREATE INDEX ON group_members ("groupId");

    CREATE TABLE group_cases (
      "groupId" uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
      "caseId" uuid NOT NULL REFERENCES cases,
      PRIMARY KEY ("groupId", "caseId")
    );
    CREATE INDEX ON group_cases ("caseId");
  `);
