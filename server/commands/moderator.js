import * as v from "valibot";
import { Email } from "../../utils/schemas/api.js";
import { createAccounts } from "../auth/accounts.js";
import { existingDatabase, exitWith } from "./existingDatabase.js";

const ROLE_AFTER = { grant: "moderator", remove: "member" };

const given = v.safeParse(
  v.strictTuple([v.picklist(Object.keys(ROLE_AFTER)), Email]),
  process.argv.slice(2),
);
if (!given.success)
  exitWith("Usage: npm run server:moderator -- grant|remove <email>");
const [action, email] = given.output;

const db = existingDatabase();
if (!createAccounts(db).setRole(email, ROLE_AFTER[action]))
  exitWith(`${email} has no account. They must sign in once first.`);
db.close();
console.log(`${email} is now a ${ROLE_AFTER[action]}.`);
