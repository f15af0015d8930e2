import { once } from "node:events";

const GRACE_MS = 10_000;

/** Listens until a signal, then lets requests in flight finish before it closes the database. */
export async function serve({ app, db, log, host, port }) {
  const server = app.listen(port, host);
  await once(server, "listening");

  function stop() {
    server.close(() => db.close());
    setTimeout(() => server.closeAllConnections(), GRACE_MS).unref();
  }
  process.once("SIGINT", stop).once("SIGTERM", stop);
  log.info({ host, port: server.address().port }, "listening");
}
