// Not the default ports, so the tests can run beside `npm run dev`.
const APP_PORT = 8181;
const API_PORT = 4181;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_ENV = {
  PORT: String(APP_PORT),
  API_PORT: String(API_PORT),
  DEV_DATABASE_PATH: ":memory:",
};
