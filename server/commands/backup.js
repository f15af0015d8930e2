import { existsSync } from "node:fs";
import { existingDatabase, exitWith } from "./existingDatabase.js";

const [destination] = process.argv.slice(2);
if (!destination) exitWith("Usage: npm run server:backup -- <new file>");
if (existsSync(destination)) exitWith(`${destination} already exists.`);

const db = existingDatabase();
await db.backup(destination).catch((error) => exitWith(error.message));
db.close();
console.log(`Backed up to ${destination}.`);
