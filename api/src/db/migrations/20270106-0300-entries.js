export const up = (execute) =>
  execute(`
    CREATE TABLE entries (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid REFERENCES cases,
      "groupId" uuid REFERENCES groups,
      "amendsId" uuid REFERENCES entries,
      state text NOT NULL DEFAULT 'draft',
      type text NOT NULL,
      text text NOT NULL DEFAULT '',
      "occurredAt" bigint NOT NULL,
      participants jsonb NOT NULL DEFAULT '[]',
      "clientParticipated" boolean NOT NULL DEFAULT false,
      "authorId" uuid NOT NULL REFERENCES users,
      "finalizedAt" bigint,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CHECK (("caseId" IS NULL) <> ("groupId" IS NULL)),
      CHECK ((state = 'final') = ("finalizedAt" IS NOT NULL))
    );
    CREATE INDEX ON entries ("caseId", "occurredAt", id) WHERE "caseId" IS NOT NULL;
    CREATE INDEX ON entries ("groupId", "occurredAt", id) WHERE "groupId" IS NOT NULL;
    CREATE INDEX ON entries ("amendsId") WHERE "amendsId" IS NOT NULL;
    CREATE INDEX ON entries ("authorId") WHERE state = 'draft';
    CREATE TRIGGER final_is_final BEFORE UPDATE OR DELETE ON entries FOR EACH ROW WHEN (OLD.state = 'final') EXECUTE FUNCTION refuse_change();
    CREATE TRIGGER never_emptied BEFORE TRUNCATE ON entries EXECUTE FUNCTION refuse_change();
  `);
