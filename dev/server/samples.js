import { readFileSync } from "node:fs";
import path from "node:path";
import * as v from "valibot";
import { createAccounts } from "../../server/auth/accounts.js";
import { createStudio } from "../../server/lifestyles/studio.js";
import { unique } from "../../utils/common/collections.js";
import { StudioRequest } from "../../utils/schemas/api.js";
import { MODERATOR_EMAIL } from "../addresses.js";

/** Gives an empty database a moderator, and a dozen routines that their creators have adopted from each other. */
export function addSamples(db) {
  if (db.prepare("SELECT 1 FROM accounts").get()) return;
  const accounts = createAccounts(db);
  const studio = createStudio({ db, clock: Date });
  const adopt = db.prepare("INSERT INTO adoptions VALUES (?, ?)");
  const samples = JSON.parse(
    readFileSync(
      path.join(import.meta.dirname, "sampleLifestyles.json"),
      "utf8",
    ),
  );
  const creators = unique(samples.map(({ creator }) => creator));

  accounts.findOrCreate(MODERATOR_EMAIL);
  accounts.setRole(MODERATOR_EMAIL, "moderator");
  const accountIds = creators.map((_, index) =>
    accounts.findOrCreate(`creator${index + 1}@example.com`),
  );

  for (const [index, { creator, content }] of [
    ...samples.entries(),
  ].reverse()) {
    const id = `sample-${index + 1}`;
    const ownerId = accountIds[creators.indexOf(creator)];
    studio.submit(
      ownerId,
      v.parse(StudioRequest, {
        action: "publish",
        id,
        content,
        creatorName: creator,
      }),
    );
    for (const adopterId of accountIds
      .filter((each) => each !== ownerId)
      .slice(0, index % creators.length))
      adopt.run(id, adopterId);
  }
}
