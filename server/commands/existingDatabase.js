import { existsSync } from "node:fs";
import { openDatabase } from "../database.js";
import { databaseSettings } from "../settings.js";

export function exitWith(message) {
  console.error(message);
  process.exit(1);
}

/** A mistyped path must not quietly make an empty database. */
export function existingDatabase() {
  const { DATABASE_PATH } = databaseSettings();
  if (!existsSync(DATABASE_PATH))
    exitWith(`There is no database at ${DATABASE_PATH}.`);
  return openDatabase(DATABASE_PATH);
}
