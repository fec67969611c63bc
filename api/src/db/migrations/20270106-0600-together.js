export const up = (execute) =>
  execute(`
    ALTER TABLE entries
      ADD "writtenTogether" boolean NOT NULL DEFAULT false,
      ADD "displayName" text,
      ADD "clientWords" text,
      ADD statements jsonb,
      ADD "clientRatings" jsonb,
      ADD agreements jsonb,
      ADD "doneActions" jsonb,
      ADD "clientResponse" text,
      ADD "clientComment" text,
      ADD signature jsonb,
      ADD "signaturePath" text,
      ADD "answeredAt" bigint,
      ADD "earlierAnswers" jsonb;

    ALTER TABLE sign_ins ADD "wrongTries" integer NOT NULL DEFAULT 0;
  `);
