export const up = (execute) =>
  execute(`
    CREATE TABLE goals (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid NOT NULL REFERENCES cases,
      title text NOT NULL,
      indicator text NOT NULL,
      "targetDate" date NOT NULL,
      status text NOT NULL DEFAULT 'active',
      "statusNote" text,
      "statusChangedAt" bigint,
      "clientWording" text,
      "scaleLow" text,
      "scaleHigh" text,
      position integer NOT NULL,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON goals ("caseId", position, id);

    CREATE TABLE actions (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid NOT NULL REFERENCES cases,
      "goalId" uuid REFERENCES goals,
      "entryId" uuid REFERENCES entries,
      "agreedTogether" boolean NOT NULL DEFAULT false,
      text text NOT NULL,
      "dueDate" date,
      responsible text,
      "responsibleUserId" uuid REFERENCES users,
      "responsibleName" text,
      "returnsTo" uuid REFERENCES users,
      done boolean NOT NULL DEFAULT false,
      "doneAt" bigint,
      "doneBy" uuid REFERENCES users,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON actions ("caseId", "createdAt", id);
    CREATE INDEX ON actions ("goalId", done) WHERE "goalId" IS NOT NULL;
    CREATE INDEX ON actions ("entryId") WHERE "entryId" IS NOT NULL;
    CREATE INDEX ON actions ("responsibleUserId", "dueDate") WHERE NOT done;
    CREATE INDEX ON actions ("responsibleUserId", "doneAt") WHERE done;

    CREATE TABLE ratings (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "goalId" uuid NOT NULL REFERENCES goals,
      "caseId" uuid NOT NULL REFERENCES cases,
      "entryId" uuid REFERENCES entries,
      value integer NOT NULL CHECK (value BETWEEN 0 AND 10),
      note text NOT NULL DEFAULT '',
      perspective text NOT NULL DEFAULT 'staff',
      "enteredByClient" boolean NOT NULL DEFAULT false,
      at bigint NOT NULL,
      "authorId" uuid NOT NULL REFERENCES users,
      "withdrawnAt" bigint,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL
    );
    CREATE INDEX ON ratings ("goalId", at, "createdAt", id);
    CREATE INDEX ON ratings ("caseId", at, "createdAt", id);
    CREATE INDEX ON ratings ("entryId") WHERE "entryId" IS NOT NULL;
    CREATE TRIGGER only_withdrawn BEFORE UPDATE ON ratings FOR EACH ROW
      WHEN (OLD."withdrawnAt" IS NOT NULL OR to_jsonb(OLD) - 'withdrawnAt' - 'version' <> to_jsonb(NEW) - 'withdrawnAt' - 'version')
      EXECUTE FUNCTION refuse_change();
    CREATE TRIGGER never_removed BEFORE DELETE OR TRUNCATE ON ratings EXECUTE FUNCTION refuse_change();

    CREATE TABLE reviews (
      id uuid PRIMARY KEY,
      version integer NOT NULL DEFAULT 1,
      "caseId" uuid NOT NULL REFERENCES cases,
      state text NOT NULL DEFAULT 'draft',
      "periodFrom" date NOT NULL,
      "periodTo" date NOT NULL,
      "entryIds" uuid[] NOT NULL DEFAULT '{}',
      assessment text NOT NULL DEFAULT '',
      "clientView" text NOT NULL DEFAULT '',
      "nextReviewDate" date,
      "authorId" uuid NOT NULL REFERENCES users,
      "finalizedAt" bigint,
      "createdBy" uuid,
      "createdAt" bigint NOT NULL,
      CHECK ((state = 'final') = ("finalizedAt" IS NOT NULL))
    );
    CREATE INDEX ON reviews ("caseId", "createdAt", id);
    CREATE TRIGGER final_is_final BEFORE UPDATE OR DELETE ON reviews FOR EACH ROW WHEN (OLD.state = 'final') EXECUTE FUNCTION refuse_change();

    CREATE TABLE review_contents ("reviewId" uuid PRIMARY KEY REFERENCES reviews, content jsonb NOT NULL);
    CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON review_contents EXECUTE FUNCTION refuse_change();
  `);
