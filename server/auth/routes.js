import { Router } from "express";
import { CODE_LIFE_MIN } from "../../constants/limits.js";
import { Refusal } from "../../utils/common/refusal.js";
import { SignInRequest } from "../../utils/schemas/api.js";
import { MINUTE_MS } from "../../utils/time/minutes.js";
import { checked } from "../http/errors.js";
import { rationCallers } from "../http/rations.js";
import { LOCALES } from "../locales.js";
import { createAccounts } from "./accounts.js";
import { createCodes } from "./codes.js";

export function authRoutes(context) {
  const { db, mailer, sessions, guards } = context;
  const codes = createCodes(context);
  const accounts = createAccounts(db);

  async function mailCode(email, { t, format }) {
    const words = {
      code: codes.issue(email),
      duration: format.duration(CODE_LIFE_MIN),
    };
    try {
      await mailer.send({
        to: email,
        subject: t("mail.subject", words),
        text: t("mail.body", words),
      });
    } catch (cause) {
      throw new Refusal("mail_failed", {}, { cause });
    }
  }

  const admit = db.transaction((email) => {
    const accountId = accounts.findOrCreate(email);
    return {
      token: sessions.start(accountId),
      user: accounts.userOf(accountId),
    };
  });

  return Router()
    .post(
      "/auth/sign-in",
      rationCallers({ limit: 100, windowMs: 15 * MINUTE_MS }),
      async (request, response) => {
        const { email, code, language } = checked(SignInRequest, request.body);
        if (code === undefined) {
          await mailCode(email, LOCALES[language]);
          response.status(202).json({});
        } else {
          codes.redeem(email, code);
          response.json(admit(email));
        }
      },
    )
    .post("/auth/sign-out", guards.member, (request, response) => {
      sessions.end(request.session);
      response.status(204).end();
    })
    .get("/account", guards.member, (request, response) => {
      response.json(accounts.userOf(request.session.accountId));
    })
    .delete("/account", guards.member, (request, response) => {
      accounts.remove(request.session.accountId);
      response.status(204).end();
    });
}
