import * as v from "valibot";

const whole = (max, message) =>
  v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.maxValue(max, message),
  );

const DatabaseSettings = v.object({ DATABASE_PATH: v.string() }, "is not set");

const ServerSettings = v.object(
  {
    ...DatabaseSettings.entries,
    SMTP_URL: v.pipe(
      v.string(),
      v.regex(/^smtps?:\/\/./, "must start with smtp:// or smtps://"),
    ),
    MAIL_FROM: v.pipe(
      v.string(),
      v.includes("@", "must hold an email address"),
    ),
    PORT: v.optional(whole(65535, "must be a port number"), "4000"),
    HOST: v.optional(v.string(), "127.0.0.1"),
    PROXY_HOPS: v.optional(
      whole(9, "must be the number of proxies in front of the server"),
      "0",
    ),
    APP_URL: v.optional(v.string(), "dotwell://"),
    WEB_ORIGINS: v.optional(
      v.pipe(
        v.string(),
        v.transform((list) => list.match(/[^\s,]+/g) ?? []),
      ),
      "",
    ),
  },
  "is not set",
);

/** Ends the process with a line for each setting that is missing or wrong. */
function settingsOrExit(schema) {
  const given = Object.entries(process.env)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value);
  const { success, output, issues } = v.safeParse(
    schema,
    Object.fromEntries(given),
  );
  if (success) return output;
  for (const issue of issues)
    console.error(`${v.getDotPath(issue)} ${issue.message}.`);
  console.error("See docs/server.md.");
  process.exit(1);
}

export const serverSettings = () => settingsOrExit(ServerSettings);
export const databaseSettings = () => settingsOrExit(DatabaseSettings);
