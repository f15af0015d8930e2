import { mkdirSync } from "node:fs";
import path from "node:path";
import cors from "cors";
import express from "express";
import pino from "pino";
import { createServerApp } from "../../server/app.js";
import { openDatabase } from "../../server/database.js";
import { serve } from "../../server/serve.js";
import { API_PORT, APP_PORT, APP_URL, HOST } from "../addresses.js";
import { acceptDevReceipt } from "../standIns/receipts.js";
import { addSamples } from "./samples.js";

const INBOX_SIZE = 10;
const DATABASE_PATH =
  process.env.DEV_DATABASE_PATH ??
  path.join(import.meta.dirname, "../.data/dev.sqlite");

/** The real server, with its mail going to the terminal and to an inbox for the dev tools. */
export async function startDevServer() {
  mkdirSync(path.dirname(DATABASE_PATH), { recursive: true });
  const db = openDatabase(DATABASE_PATH);
  db.transaction(addSamples)(db);

  let inbox = [];
  async function send(mail) {
    const [code] = /\d{6}/.exec(mail.text);
    inbox = [{ ...mail, code }, ...inbox].slice(0, INBOX_SIZE);
    console.log(`Sign-in code for ${mail.to}: ${code}`);
  }

  const log = pino({ level: "warn" });
  const webOrigins = [APP_URL, `http://${HOST}:${APP_PORT}`];
  const app = express()
    .get("/dev/inbox", cors({ origin: webOrigins }), (request, response) =>
      response.json(inbox),
    )
    .use(
      createServerApp({
        db,
        log,
        clock: Date,
        mailer: { send },
        checkReceipt: acceptDevReceipt,
        appUrl: `${APP_URL}/`,
        webOrigins,
      }),
    );
  await serve({ app, db, log, host: HOST, port: API_PORT });
}
