import { randomUUID } from "node:crypto";

export function createAccounts(db) {
  const add = db.prepare(
    "INSERT OR IGNORE INTO accounts (public_id, email) VALUES (?, ?)",
  );
  const idOf = db.prepare("SELECT id FROM accounts WHERE email = ?").pluck();
  const user = db.prepare(
    "SELECT public_id AS id, email, role, creator_name AS creatorName FROM accounts WHERE accounts.id = ?",
  );
  const setRole = db.prepare("UPDATE accounts SET role = ? WHERE email = ?");
  const remove = db.prepare("DELETE FROM accounts WHERE id = ?");

  return {
    findOrCreate(email) {
      add.run(randomUUID(), email);
      return idOf.get(email);
    },
    userOf: (accountId) => user.get(accountId),
    /** False when no account has the address. */
    setRole: (email, role) => setRole.run(role, email).changes > 0,
    /** Everything that the account owns goes with it. */
    remove: (accountId) => remove.run(accountId),
  };
}
