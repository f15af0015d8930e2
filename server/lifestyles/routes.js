import { Router } from "express";
import { LANGUAGES } from "../../constants/options.js";
import {
  HideRequest,
  ModerationQuery,
  ReportRequest,
  StoreQuery,
  StudioRequest,
} from "../../utils/schemas/api.js";
import { HOUR_MS } from "../../utils/time/minutes.js";
import { checked } from "../http/errors.js";
import { LOCALES } from "../locales.js";
import { createBrowse } from "./browse.js";
import { createLookUp } from "./lookUp.js";
import { createModeration } from "./moderation.js";
import { gonePage, sharePage } from "./sharePage.js";
import { createStudio } from "./studio.js";

const answering = (work) => async (request, response) =>
  response.json(await work(request));

const doing = (work) => (request, response) => {
  work(request);
  response.status(204).end();
};

function storeRoutes(context) {
  const browse = createBrowse(context.db);
  const lookUp = createLookUp(context);
  return Router()
    .get(
      "/lifestyles",
      answering(({ query }) => browse(checked(StoreQuery, query))),
    )
    .get(
      "/lifestyles/:id",
      context.guards.anyone,
      answering(({ params, session, headers }) =>
        lookUp(params.id, { session, receipt: headers["x-receipt"] }),
      ),
    )
    .get("/l/:id", async (request, response) => {
      const locale = LOCALES[request.acceptsLanguages(LANGUAGES) || "en"];
      try {
        response.send(
          sharePage(await lookUp(request.params.id), context.appUrl, locale),
        );
      } catch (error) {
        if (error.code !== "lifestyle_gone") throw error;
        response.status(404).send(gonePage(locale));
      }
    });
}

function studioRoutes(context) {
  const { member } = context.guards;
  const studio = createStudio(context);
  const publishes = context.ration("publish", { limit: 20, windowMs: HOUR_MS });

  function submit({ session, body }) {
    const request = checked(StudioRequest, body);
    if (request.action === "publish") publishes.spend(session.accountId);
    return studio.submit(session.accountId, request);
  }

  return Router()
    .post("/lifestyles", member, answering(submit))
    .get(
      "/studio",
      member,
      answering(({ session }) => ({
        lifestyles: studio.list(session.accountId),
      })),
    )
    .get(
      "/studio/:id",
      member,
      answering(({ session, params }) =>
        studio.draft(session.accountId, params.id),
      ),
    )
    .delete(
      "/studio/:id",
      member,
      doing(({ session, params }) =>
        studio.discard(session.accountId, params.id),
      ),
    );
}

function moderationRoutes({ db, ration, guards: { member, moderator } }) {
  const moderation = createModeration(db);
  const reports = ration("report", { limit: 20, windowMs: HOUR_MS });

  function report({ session, params, body }) {
    const { reason } = checked(ReportRequest, body);
    reports.spend(session.accountId);
    moderation.report(params.id, session.accountId, reason);
  }

  return Router()
    .post("/lifestyles/:id/report", member, doing(report))
    .get(
      "/moderation",
      moderator,
      answering(({ query }) => ({
        lifestyles: moderation.list(checked(ModerationQuery, query).view),
      })),
    )
    .post(
      "/lifestyles/:id/hide",
      moderator,
      doing(({ params, body }) =>
        moderation.setHidden(params.id, checked(HideRequest, body).reason),
      ),
    )
    .post(
      "/lifestyles/:id/restore",
      moderator,
      doing(({ params }) => moderation.setHidden(params.id, null)),
    )
    .post(
      "/lifestyles/:id/dismiss",
      moderator,
      doing(({ params }) => moderation.dismissReports(params.id)),
    );
}

export const lifestyleRoutes = (context) =>
  [storeRoutes, studioRoutes, moderationRoutes].map((routes) =>
    routes(context),
  );
