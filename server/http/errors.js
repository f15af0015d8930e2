import { Refusal } from "../../utils/common/refusal.js";
import { parseOrRefuse } from "../../utils/schemas/basics.js";

export const STATUS_BY_CODE = {
  invalid_request: 400,
  wrong_code: 400,
  code_expired: 400,
  unauthorized: 401,
  forbidden: 403,
  lifestyle_hidden: 403,
  not_found: 404,
  lifestyle_gone: 404,
  cursor_ahead: 409,
  too_many_lifestyles: 409,
  too_large: 413,
  too_many_records: 413,
  rate_limited: 429,
  server_error: 500,
  mail_failed: 503,
};

export const checked = (schema, input) =>
  parseOrRefuse(schema, input, "invalid_request");

export function refuseUnknownRoute() {
  throw new Refusal("not_found");
}

function codeOf(error) {
  if (error instanceof Refusal) return error.code;
  if (error.status === 413) return "too_large";
  return error.status >= 400 && error.status < 500
    ? "invalid_request"
    : "server_error";
}

/** A mail server's message can quote the address, so only its code is logged. */
export const answerError = (log) => (error, request, response, _next) => {
  const code = codeOf(error);
  const status = STATUS_BY_CODE[code];
  if (status >= 500)
    log.error(
      { code, cause: error.cause?.code, stack: error.stack },
      "request failed",
    );
  if (code === "rate_limited")
    response.set("Retry-After", error.details.minutes * 60);
  response.status(status).json({ error: { code, ...error.details } });
};
