import { rateLimit } from "express-rate-limit";
import { Refusal } from "../../utils/common/refusal.js";
import { MINUTE_MS } from "../../utils/time/minutes.js";
import { sha256 } from "../auth/sha256.js";

const waitFor = (ms) =>
  new Refusal("rate_limited", { minutes: Math.ceil(ms / MINUTE_MS) });

/** Limits for one address or account. They live in the database, so a restart resets none. */
export function createRations({ db, clock }) {
  const used = db.prepare(
    "SELECT count(*) AS count, min(expires_at) AS freeAt FROM attempts WHERE subject_hash = ? AND expires_at > ?",
  );
  const add = db.prepare("INSERT INTO attempts VALUES (?, ?)");
  const sweep = db.prepare("DELETE FROM attempts WHERE expires_at <= ?");

  return (name, { limit, windowMs }) => {
    const hashOf = (subject) => sha256(`${name} ${subject}`);
    function check(subject) {
      const { count, freeAt } = used.get(hashOf(subject), clock.now());
      if (count >= limit) throw waitFor(freeAt - clock.now());
    }
    function spend(subject) {
      check(subject);
      sweep.run(clock.now());
      add.run(hashOf(subject), clock.now() + windowMs);
    }
    return { check, spend };
  };
}

/** A limit for one network address. */
export const rationCallers = (options) =>
  rateLimit({
    ...options,
    legacyHeaders: false,
    handler: (request, response, next) =>
      next(waitFor(request.rateLimit.resetTime - Date.now())),
  });
