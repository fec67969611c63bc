export const up = (execute) =>
  execute(`
    CREATE TABLE entries (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid REFERENCES cases,
      "groupId" uuid REFERENCES groups,
      "amendsId" uuid REFERENCES entries,
      "followsId" uuid REFERENCES entries,
      state text NOT NULL DEFAULT 'draft',
      "enteredInError" boolean NOT NULL DEFAULT false,
      type text NOT NULL,
      "occurredAt" bigint NOT NULL,
      "clientParticipated" boolean NOT NULL DEFAULT false,
      significant boolean NOT NULL DEFAULT false,
      "notForClient" boolean NOT NULL DEFAULT false,
      "authorId" uuid NOT NULL REFERENCES users,
      "finalizedAt" bigint,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      "goalIds" uuid[] NOT NULL DEFAULT '{}',
      "goalRatings" jsonb NOT NULL DEFAULT '[]',
      "attachmentIds" uuid[] NOT NULL DEFAULT '{}',
      participants jsonb NOT NULL DEFAULT '[]',
      text text NOT NULL DEFAULT '',
      "caseNotes" jsonb NOT NULL DEFAULT '[]',
      "procedureId" uuid,
      form jsonb,
      answers jsonb NOT NULL DEFAULT '{}',
      CHECK (("caseId" IS NULL) <> ("groupId" IS NULL)),
      CHECK ((state = 'final') = ("finalizedAt" IS NOT NULL))
    );
    CREATE INDEX ON entries ("caseId", "occurredAt", id) WHERE "caseId" IS NOT NULL;
    CREATE INDEX ON entries ("groupId", "occurredAt", id) WHERE "groupId" IS NOT NULL;
    CREATE INDEX ON entries ("caseId", "finalizedAt") WHERE "caseId" IS NOT NULL AND state = 'final';
    CREATE INDEX ON entries ("groupId", "finalizedAt") WHERE "groupId" IS NOT NULL AND state = 'final';
    CREATE INDEX ON entries ("caseId", "occurredAt", id) WHERE significant;
    CREATE INDEX ON entries ("caseId", "occurredAt", id) WHERE "goalIds" <> '{}';
    CREATE INDEX ON entries ("amendsId") WHERE "amendsId" IS NOT NULL;
    CREATE INDEX ON entries ("followsId") WHERE "followsId" IS NOT NULL;
    CREATE INDEX ON entries ("authorId") WHERE state = 'draft';
    CREATE INDEX ON entries ("caseId", "groupId") WHERE state = 'draft';

    -- Of a final entry only the marks can change, and "entered in error" cannot be taken back.
    CREATE FUNCTION keep_final_entry() RETURNS trigger LANGUAGE plpgsql AS $body$
    DECLARE
      marks text[] := '{version,significant,notForClient,goalIds,enteredInError}';
    BEGIN
      IF to_jsonb(OLD) - marks = to_jsonb(NEW) - marks AND NEW."enteredInError" >= OLD."enteredInError" THEN
        RETURN NEW;
      END IF;
      RAISE EXCEPTION 'This row of entries is kept as it is' USING ERRCODE = 'restrict_violation';
    END $body$;
    CREATE TRIGGER final_is_final BEFORE UPDATE ON entries FOR EACH ROW WHEN (OLD.state = 'final') EXECUTE FUNCTION keep_final_entry();
    CREATE TRIGGER final_is_kept BEFORE DELETE ON entries FOR EACH ROW WHEN (OLD.state = 'final') EXECUTE FUNCTION refuse_change();
    CREATE TRIGGER never_emptied BEFORE TRUNCATE ON entries EXECUTE FUNCTION refuse_change();

    -- A "file" is a case or a group. See services/entryIndex.js.
    CREATE TABLE entry_words (
      id uuid PRIMARY KEY,
      "fileId" uuid NOT NULL,
      "occurredAt" bigint NOT NULL,
      "createdAt" bigint NOT NULL,
      sieve bit(2048) NOT NULL,
      words jsonb NOT NULL
    );
    CREATE INDEX ON entry_words ("fileId", "occurredAt", id) INCLUDE (sieve);

    CREATE TABLE file_visits (
      "userId" uuid NOT NULL REFERENCES users,
      "fileId" uuid NOT NULL,
      "seenAt" bigint NOT NULL,
      PRIMARY KEY ("userId", "fileId")
    );
  `);
