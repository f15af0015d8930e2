/** Logs the route's pattern and never the address, headers or body, which hold users' data. */
export const logRequests = (log) => (request, response, next) => {
  const startedAt = performance.now();
  response.on("finish", () =>
    log.info({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - startedAt),
    }),
  );
  next();
};
