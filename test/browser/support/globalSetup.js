import { MODERATOR_EMAIL } from "../../../dev/addresses.js";
import { createSession } from "../../helpers/apiClient.js";
import { devBackend } from "./devBackend.js";

/** Sign-in codes are rate-limited per address, so all workers share one moderator session. */
export default async function createModeratorSession() {
  const session = await createSession(devBackend, MODERATOR_EMAIL);
  process.env.MODERATOR_SESSION = JSON.stringify(session);
}
