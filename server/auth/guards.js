import { Refusal } from "../../utils/common/refusal.js";

/** Middleware that sets `request.session`. A token that is sent must be good, even where none is needed. */
export function createGuards(sessions) {
  function member(request, response, next) {
    const [, token] =
      /^Bearer (\S+)$/i.exec(request.headers.authorization) ?? [];
    request.session = token && sessions.resume(token);
    next(request.session ? undefined : new Refusal("unauthorized"));
  }

  const anyone = (request, response, next) =>
    request.headers.authorization ? member(request, response, next) : next();

  const hasModeratorRole = (request, response, next) =>
    next(
      request.session.role === "moderator"
        ? undefined
        : new Refusal("forbidden"),
    );

  return { anyone, member, moderator: [member, hasModeratorRole] };
}
