// Not the default ports, so the tests can run beside `npm run dev`.
export const APP_PORT = 8181;
export const API_PORT = 4181;
export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
