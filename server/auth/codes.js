import {
  createHmac,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from "node:crypto";
import { CODE_DIGITS, CODE_LIFE_MIN } from "../../constants/limits.js";
import { Refusal } from "../../utils/common/refusal.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/time/minutes.js";
import { sha256 } from "./sha256.js";

const TRIES_A_CODE = 5;

export function createCodes({ db, clock, ration }) {
  // A plain hash of six digits is undone in a second, so the key stays out of the database.
  const key = randomBytes(32);
  const hashOf = (email, code) =>
    createHmac("sha256", key).update(`${email} ${code}`).digest();
  const sends = ration("send", { limit: 5, windowMs: HOUR_MS });
  const wrongTries = ration("wrong", { limit: 10, windowMs: 6 * HOUR_MS });

  const sweep = db.prepare("DELETE FROM sign_in_codes WHERE expires_at <= ?");
  const save = db.prepare(
    "INSERT OR REPLACE INTO sign_in_codes VALUES (?, ?, ?, ?)",
  );
  const takeTry = db
    .prepare(
      `
      UPDATE sign_in_codes SET tries_left = tries_left - 1
      WHERE email_hash = ? AND tries_left > 0 AND expires_at > ?
      RETURNING code_hash`,
    )
    .pluck();
  const remove = db.prepare("DELETE FROM sign_in_codes WHERE email_hash = ?");

  return {
    issue: db.transaction((email) => {
      sends.spend(email);
      sweep.run(clock.now());
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(
        CODE_DIGITS,
        "0",
      );
      save.run(
        sha256(email),
        hashOf(email, code),
        TRIES_A_CODE,
        clock.now() + CODE_LIFE_MIN * MINUTE_MS,
      );
      return code;
    }),

    redeem(email, code) {
      wrongTries.check(email);
      const expected = takeTry.get(sha256(email), clock.now());
      if (!expected) throw new Refusal("code_expired");
      if (!timingSafeEqual(expected, hashOf(email, code))) {
        wrongTries.spend(email);
        throw new Refusal("wrong_code");
      }
      remove.run(sha256(email));
    },
  };
}
