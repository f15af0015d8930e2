import { randomBytes } from "node:crypto";
import { HOUR_MS } from "../../utils/time/minutes.js";
import { sha256 } from "./sha256.js";

const DAY_MS = 24 * HOUR_MS;
const LIFE_MS = 90 * DAY_MS;

export function createSessions({ db, clock }) {
  const sweep = db.prepare("DELETE FROM sessions WHERE expires_at <= ?");
  const add = db.prepare(
    "INSERT INTO sessions (token_hash, account_id, expires_at) VALUES (?, ?, ?)",
  );
  const find = db.prepare(`
    SELECT account_id AS accountId, role, expires_at AS expiresAt
    FROM sessions JOIN accounts ON accounts.id = account_id
    WHERE token_hash = ? AND expires_at > ?`);
  const extend = db.prepare(
    "UPDATE sessions SET expires_at = ? WHERE token_hash = ?",
  );
  const remove = db.prepare("DELETE FROM sessions WHERE token_hash = ?");

  return {
    start(accountId) {
      const token = randomBytes(32).toString("base64url");
      sweep.run(clock.now());
      add.run(sha256(token), accountId, clock.now() + LIFE_MS);
      return token;
    },

    /** Use renews a session, with at most one write a day. */
    resume(token) {
      const tokenHash = sha256(token);
      const session = find.get(tokenHash, clock.now());
      if (!session) return null;
      const renewedUntil = clock.now() + LIFE_MS;
      if (session.expiresAt < renewedUntil - DAY_MS)
        extend.run(renewedUntil, tokenHash);
      return { ...session, tokenHash };
    },

    end: ({ tokenHash }) => remove.run(tokenHash),
  };
}
