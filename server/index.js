import nodemailer from "nodemailer";
import pino from "pino";
import { createServerApp } from "./app.js";
import { openDatabase } from "./database.js";
import { serve } from "./serve.js";
import { serverSettings } from "./settings.js";

const SMTP_TIMEOUT_MS = 8000;

const settings = serverSettings();
const db = openDatabase(settings.DATABASE_PATH);
const log = pino();
const smtp = nodemailer.createTransport(
  {
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  },
  { from: settings.MAIL_FROM },
);

const app = createServerApp({
  db,
  log,
  clock: Date,
  mailer: { send: (mail) => smtp.sendMail(mail) },
  appUrl: settings.APP_URL,
  proxyHops: settings.PROXY_HOPS,
  webOrigins: settings.WEB_ORIGINS,
});

await serve({ app, db, log, host: settings.HOST, port: settings.PORT });
