import { randomInt, randomUUID } from "node:crypto";
import { CODE_LIFE_MIN } from "../../../constants/limits.js";
import { checked } from "../../../server/http/errors.js";
import { Refusal } from "../../../utils/common/refusal.js";
import { SignInRequest } from "../../../utils/schemas/api.js";
import { MINUTE_MS } from "../../../utils/time/minutes.js";

export function createAccountRoutes({
  accounts,
  sessions,
  codes,
  lifestyles,
  clock,
}) {
  function issueCode(email) {
    const expiresAt = clock.now() + CODE_LIFE_MIN * MINUTE_MS;
    codes.set(email, {
      code: String(randomInt(100_000, 1_000_000)),
      expiresAt,
      attemptCount: 0,
    });
  }

  function redeemCode(email, code) {
    const issued = codes.get(email);
    if (!issued || issued.expiresAt <= clock.now() || issued.attemptCount === 5)
      throw new Refusal("code_expired");
    issued.attemptCount += 1;
    if (issued.code !== code) throw new Refusal("wrong_code");
    codes.delete(email);
  }

  function createSession(email) {
    if (!accounts.has(email)) {
      const user = {
        id: randomUUID(),
        email,
        role: "member",
        creatorName: null,
      };
      accounts.set(email, { user, rows: new Map(), cursor: 0 });
    }
    const token = randomUUID();
    sessions.set(token, {
      token,
      account: accounts.get(email),
      lastRestampedBatch: -1,
    });
    return { token, user: accounts.get(email).user };
  }

  return {
    "POST /auth/sign-in": ({ body }) => {
      const { email, code } = checked(SignInRequest, body);
      if (code === undefined) {
        issueCode(email);
        return Response.json({}, { status: 202 });
      }
      redeemCode(email, code);
      return Response.json(createSession(email));
    },

    "POST /auth/sign-out": ({ requireSession }) => {
      sessions.delete(requireSession().token);
      return new Response(null, { status: 204 });
    },

    "GET /account": ({ requireSession }) =>
      Response.json(requireSession().account.user),

    "DELETE /account": ({ requireSession }) => {
      const { account } = requireSession();
      accounts.delete(account.user.email);
      for (const table of [sessions, lifestyles]) {
        for (const [key, row] of table) {
          if (row.account === account) table.delete(key);
        }
      }
      return new Response(null, { status: 204 });
    },
  };
}
