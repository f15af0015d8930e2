import { randomUUID } from "node:crypto";
import { API_URL } from "./addresses.js";

/** The dev server, in the shape that the API client helpers accept. */
export const devBackend = {
  apiUrl: API_URL,
  fetch,
  async readLatestCode(email) {
    const response = await fetch(`${API_URL}/dev/inbox`);
    const inbox = await response.json();
    return inbox.find(({ to }) => to === email).code;
  },
};

export const createUniqueEmail = () =>
  `member-${randomUUID().slice(0, 8)}@example.com`;
