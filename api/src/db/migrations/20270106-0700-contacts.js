export const up = (execute) =>
  execute(`
    CREATE TABLE contact_imports (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid REFERENCES cases,
      "contactCount" integer NOT NULL,
      "caseCount" integer NOT NULL,
      "newCaseIds" uuid[] NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON contact_imports ("caseId", "createdAt", id);

    CREATE TABLE contacts (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid NOT NULL REFERENCES cases,
      name text COLLATE "und-x-icu" NOT NULL,
      role text NOT NULL,
      organisation text,
      phone text,
      "secondPhone" text,
      "callingRestriction" text,
      email text,
      address text,
      notes text,
      guardian boolean NOT NULL DEFAULT false,
      emergency boolean NOT NULL DEFAULT false,
      confidential boolean NOT NULL DEFAULT false,
      archived boolean NOT NULL DEFAULT false,
      "importId" uuid,
      "importKey" text,
      "updatedBy" uuid REFERENCES users,
      "updatedAt" bigint NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON contacts ("caseId");
    CREATE INDEX ON contacts (name, id);
    CREATE INDEX ON contacts ("importId") WHERE "importId" IS NOT NULL;

    -- What people search reads: one narrow row for each contact and each client, under the contact's or the case's id.
    CREATE TABLE people (
      id uuid PRIMARY KEY,
      "caseId" uuid NOT NULL,
      kind text NOT NULL,
      archived boolean NOT NULL,
      "sortName" text COLLATE "C" NOT NULL,
      name text NOT NULL,
      role text NOT NULL,
      organisation text NOT NULL,
      phone text NOT NULL,
      "secondPhone" text NOT NULL,
      keys text[] COLLATE "C" NOT NULL
    );
    CREATE INDEX ON people ("caseId");
    CREATE INDEX ON people ("sortName", id);
    CREATE INDEX ON people USING gin (keys) WITH (gin_pending_list_limit = 256);
    CREATE INDEX ON people USING gin ((phone || ' ' || "secondPhone") gin_trgm_ops) WITH (gin_pending_list_limit = 256);

    CREATE TABLE contact_grants (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid NOT NULL REFERENCES cases,
      "userId" uuid NOT NULL REFERENCES users,
      state text NOT NULL,
      "endedAs" text,
      reason text,
      "decidedBy" uuid REFERENCES users,
      "decisionReason" text,
      "updatedAt" bigint NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CONSTRAINT contact_grants_one_each UNIQUE ("userId", "caseId")
    );
    CREATE INDEX ON contact_grants ("caseId");
    CREATE INDEX ON contact_grants (state, "updatedAt", id);

    CREATE TABLE notices (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "userId" uuid NOT NULL REFERENCES users,
      "caseId" uuid,
      kind text NOT NULL,
      text text NOT NULL,
      subject jsonb NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON notices ("userId", "createdAt", id);

    ALTER TABLE sign_ins ADD "pushToken" text;
  `);
