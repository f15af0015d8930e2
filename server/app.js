import cors from "cors";
import express from "express";
import helmet from "helmet";
import { MAX_BODY_BYTES } from "../constants/limits.js";
import { createGuards } from "./auth/guards.js";
import { authRoutes } from "./auth/routes.js";
import { createSessions } from "./auth/sessions.js";
import { answerError, refuseUnknownRoute } from "./http/errors.js";
import { createRations } from "./http/rations.js";
import { logRequests } from "./http/requestLog.js";
import { lifestyleRoutes } from "./lifestyles/routes.js";
import { syncRoutes } from "./sync/routes.js";

const acceptNoReceipt = async () => false;

/** `checkReceipt(receipt, productId)` says whether a store receipt proves that purchase. */
export function createServerApp({
  db,
  mailer,
  clock,
  log,
  appUrl,
  checkReceipt = acceptNoReceipt,
  proxyHops = 0,
  webOrigins = [],
}) {
  const sessions = createSessions({ db, clock });
  const context = {
    db,
    mailer,
    clock,
    appUrl,
    checkReceipt,
    sessions,
    guards: createGuards(sessions),
    ration: createRations({ db, clock }),
  };
  const ping = db.prepare("SELECT count(*) FROM migrations");

  const app = express();
  app.set("trust proxy", proxyHops).set("etag", false);
  app.use(logRequests(log), helmet());
  if (webOrigins.length > 0)
    app.use(cors({ origin: webOrigins, maxAge: 3600 }));
  app.use((request, response, next) => {
    response.setHeader("Cache-Control", "no-store");
    next();
  });
  app.use(express.json({ limit: MAX_BODY_BYTES }));

  app.use(syncRoutes(context), authRoutes(context), lifestyleRoutes(context));
  app.get("/health", (request, response) => {
    ping.get();
    response.json({ status: "ok" });
  });
  app.use(refuseUnknownRoute, answerError(log));
  return app;
}
