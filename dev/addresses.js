export const HOST = "127.0.0.1";
export const APP_PORT = Number(process.env.PORT ?? 8081);
export const API_PORT = Number(process.env.API_PORT ?? 4000);

export const APP_URL = `http://localhost:${APP_PORT}`;
export const API_URL = `http://${HOST}:${API_PORT}`;

export const MODERATOR_EMAIL = "moderator@example.com";
