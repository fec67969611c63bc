export const up = (execute) =>
  execute(`
    -- An item has its record's id, and a row for each place that it is shown in: a case, a group or a user.
    CREATE TABLE handover_items (
      id uuid NOT NULL,
      "placeId" uuid NOT NULL,
      kind text NOT NULL,
      at bigint NOT NULL,
      "byUserId" uuid,
      PRIMARY KEY (id, "placeId")
    );
    CREATE INDEX ON handover_items ("placeId", at, id) INCLUDE (kind, "byUserId");

    CREATE TABLE handover_reads (
      "userId" uuid NOT NULL REFERENCES users,
      "itemId" uuid NOT NULL,
      "readAt" bigint NOT NULL,
      PRIMARY KEY ("userId", "itemId")
    );

    -- Everything in a place up to this time is read, so counting the unread never walks through years.
    CREATE TABLE handover_bookmarks (
      "userId" uuid NOT NULL REFERENCES users,
      "placeId" uuid NOT NULL,
      "readUpTo" bigint NOT NULL,
      PRIMARY KEY ("userId", "placeId")
    );
  `);
