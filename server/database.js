import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

function migrate(db, folder) {
  db.exec(
    "CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) STRICT",
  );
  const applied = db
    .prepare("SELECT name FROM migrations ORDER BY name")
    .pluck()
    .all();
  const known = readdirSync(folder)
    .filter((name) => name.endsWith(".sql"))
    .sort();
  const unknown = applied.find((name, index) => name !== known[index]);
  if (unknown)
    throw new Error(
      `The database has the migration ${unknown}, which this release does not know.`,
    );

  const apply = db.transaction((name) => {
    db.exec(readFileSync(path.join(folder, name), "utf8"));
    db.prepare("INSERT INTO migrations VALUES (?)").run(name);
  });
  for (const name of known.slice(applied.length)) apply(name);
}

export function openDatabase(file) {
  const db = new Database(file);
  db.pragma("journal_mode = WAL");
  // In WAL mode the default may lose an acknowledged write in a power cut.
  db.pragma("synchronous = FULL");
  db.pragma("foreign_keys = ON");
  db.pragma("secure_delete = ON");
  migrate(db, path.join(import.meta.dirname, "migrations"));
  return db;
}
