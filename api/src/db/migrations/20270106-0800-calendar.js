export const up = (execute) =>
  execute(`
    CREATE TABLE time_categories (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      name text COLLATE "und-x-icu" NOT NULL,
      active boolean NOT NULL DEFAULT true,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );

    CREATE TABLE resources (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      name text COLLATE "und-x-icu" NOT NULL,
      kind text NOT NULL,
      active boolean NOT NULL DEFAULT true,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );

    CREATE TABLE appointments (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      title text NOT NULL,
      start bigint NOT NULL,
      "end" bigint NOT NULL,
      "categoryId" uuid NOT NULL REFERENCES time_categories,
      specialist boolean NOT NULL DEFAULT false,
      "caseIds" uuid[] NOT NULL DEFAULT '{}',
      "groupId" uuid REFERENCES groups,
      "participantUserIds" uuid[] NOT NULL CHECK (cardinality("participantUserIds") > 0),
      "resourceId" uuid REFERENCES resources,
      state text NOT NULL DEFAULT 'planned',
      "cancelledEarly" boolean NOT NULL DEFAULT false,
      "cancelReason" text,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CHECK ("end" - start BETWEEN 1 AND 86400000)
    );
    CREATE INDEX ON appointments (start, id);
    CREATE INDEX ON appointments ("groupId", start) WHERE "groupId" IS NOT NULL;
    CREATE INDEX ON appointments ("createdBy") WHERE "groupId" IS NULL AND "caseIds" = '{}';
    CREATE INDEX ON appointments USING gin ("caseIds") WITH (fastupdate = off);
    CREATE INDEX ON appointments USING gin ("participantUserIds") WITH (fastupdate = off);

    CREATE TABLE bookings (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "resourceId" uuid NOT NULL REFERENCES resources,
      "userId" uuid NOT NULL REFERENCES users,
      start bigint NOT NULL,
      "end" bigint NOT NULL CHECK ("end" > start),
      "appointmentId" uuid CONSTRAINT bookings_one_per_appointment UNIQUE REFERENCES appointments,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    ALTER TABLE bookings ADD CONSTRAINT bookings_never_overlap EXCLUDE USING gist ("resourceId" WITH =, int8range(start, "end") WITH &&);
    CREATE INDEX ON bookings (start, id);

    CREATE TABLE time_records (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "userId" uuid NOT NULL REFERENCES users,
      "caseId" uuid REFERENCES cases,
      "appointmentId" uuid REFERENCES appointments,
      "categoryId" uuid NOT NULL REFERENCES time_categories,
      specialist boolean NOT NULL DEFAULT false,
      start bigint NOT NULL,
      "end" bigint NOT NULL,
      minutes integer NOT NULL,
      state text NOT NULL DEFAULT 'open',
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CHECK ("end" - start BETWEEN 1 AND 86400000),
      CHECK (minutes = ("end" - start) / 60000)
    );
    ALTER TABLE time_records ADD CONSTRAINT time_records_never_overlap EXCLUDE USING gist ("userId" WITH =, int8range(start, "end") WITH &&);
    CREATE INDEX ON time_records ("userId", start);
    CREATE INDEX ON time_records ("caseId", start) WHERE "caseId" IS NOT NULL;
    CREATE INDEX ON time_records ("appointmentId") WHERE "appointmentId" IS NOT NULL;
    CREATE INDEX ON time_records (start) INCLUDE ("caseId", "categoryId", specialist, minutes);
    CREATE TRIGGER proved_is_final BEFORE UPDATE OR DELETE ON time_records FOR EACH ROW WHEN (OLD.state = 'proved') EXECUTE FUNCTION refuse_change();
    CREATE TRIGGER never_emptied BEFORE TRUNCATE ON time_records EXECUTE FUNCTION refuse_change();

    CREATE TABLE proofs (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid NOT NULL REFERENCES cases,
      "periodFrom" date NOT NULL,
      "periodTo" date NOT NULL CHECK ("periodTo" >= "periodFrom"),
      "timeRecordIds" uuid[] NOT NULL,
      records jsonb NOT NULL,
      "totalMinutes" integer NOT NULL,
      signature jsonb NOT NULL,
      "signaturePath" text NOT NULL,
      "signedAt" bigint NOT NULL,
      "confirmedBy" uuid REFERENCES users,
      "confirmedAt" bigint,
      state text NOT NULL DEFAULT 'signed',
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CHECK ((state = 'confirmed') = ("confirmedBy" IS NOT NULL))
    );
    CREATE INDEX ON proofs ("caseId", "signedAt", id);
    CREATE TRIGGER signed_is_final
      BEFORE DELETE OR UPDATE OF id, "caseId", "periodFrom", "periodTo", "timeRecordIds", records, "totalMinutes", signature, "signaturePath", "signedAt"
      ON proofs FOR EACH ROW EXECUTE FUNCTION refuse_change();
    CREATE TRIGGER confirmed_is_final BEFORE UPDATE ON proofs FOR EACH ROW WHEN (OLD.state = 'confirmed') EXECUTE FUNCTION refuse_change();
    CREATE TRIGGER never_emptied BEFORE TRUNCATE ON proofs EXECUTE FUNCTION refuse_change();
  `);
