import {
  buildPublishRequest,
  createApiClient,
  createModeratorClient,
  createSignedInClient,
  publishLifestyle,
} from "./apiClient.js";
import { buildAnswerRecord, buildLifestyleContent } from "./builders.js";

const DRAFT_REQUEST = {
  action: "draft",
  id: "draft",
  content: buildLifestyleContent(),
};

export const ROLES = ["stranger", "member", "owner", "moderator"];

/** Every route as [method, path, valid body, expected status for each of ROLES]. */
// prettier-ignore
export const ROUTE_TABLE = [
  ["GET",    "/health",                     undefined,                             [200, 200, 200, 200]],
  ["POST",   "/auth/sign-in",               { email: "new@example.com" },          [202, 202, 202, 202]],
  ["POST",   "/auth/sign-out",              undefined,                             [401, 204, 204, 204]],
  ["GET",    "/account",                    undefined,                             [401, 200, 200, 200]],
  ["DELETE", "/account",                    undefined,                             [401, 204, 204, 204]],
  ["GET",    "/sync",                       undefined,                             [401, 200, 200, 200]],
  ["GET",    "/sync/start",                 undefined,                             [401, 200, 200, 200]],
  ["PUT",    "/sync",                       { records: [buildAnswerRecord()] },    [401, 200, 200, 200]],
  ["GET",    "/lifestyles",                 undefined,                             [200, 200, 200, 200]],
  ["GET",    "/lifestyles/routine",         undefined,                             [200, 200, 200, 200]],
  ["GET",    "/lifestyles/draft",           undefined,                             [404, 404, 404, 404]],
  ["GET",    "/l/routine",                  undefined,                             [200, 200, 200, 200]],
  ["POST",   "/lifestyles",                 DRAFT_REQUEST,                         [401, 403, 200, 403]],
  ["POST",   "/lifestyles",                 buildPublishRequest("routine"),        [401, 403, 200, 403]],
  ["POST",   "/lifestyles",                 buildPublishRequest("daily-calm"),     [401, 403, 403, 403]],
  ["POST",   "/lifestyles",                 { action: "withdraw", id: "routine" }, [401, 403, 200, 403]],
  ["GET",    "/studio",                     undefined,                             [401, 200, 200, 200]],
  ["GET",    "/studio/draft",               undefined,                             [401, 403, 200, 403]],
  ["DELETE", "/studio/draft",               undefined,                             [401, 403, 204, 403]],
  ["POST",   "/lifestyles/routine/report",  { reason: "spam" },                    [401, 204, 204, 204]],
  ["GET",    "/moderation",                 undefined,                             [401, 403, 403, 200]],
  ["POST",   "/lifestyles/routine/hide",    { reason: "Unsafe" },                  [401, 403, 403, 204]],
  ["POST",   "/lifestyles/routine/restore", undefined,                             [401, 403, 403, 204]],
  ["POST",   "/lifestyles/routine/dismiss", undefined,                             [401, 403, 403, 204]],
];

/** Creates the accounts and lifestyles that ROUTE_TABLE refers to. Returns a client for each role. */
export async function createRoleClients(server) {
  const owner = await createSignedInClient(server, "owner@example.com");
  await publishLifestyle(owner, "routine");
  await owner.post("/lifestyles", DRAFT_REQUEST);

  return {
    stranger: createApiClient(server),
    member: await createSignedInClient(server),
    owner,
    moderator: await createModeratorClient(server),
  };
}
