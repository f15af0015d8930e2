// A record is { key, value, updatedAt, device }. A null value marks a deletion.
export const PROFILE_KEY = "profile";
export const NOTES_KEY = "notes";
export const habitKey = (id) => `habit/${id}`;
export const lifestyleKey = (id) => `lifestyle/${id}`;

// History keys start with their date, so a day or a month is one range of keys.
export const dueKey = (date) => `${date}/due`;
export const pauseKey = (date) => `${date}/pause`;
export const answerKey = (date, slotId) => `${date}/answer/${slotId}`;

export const isHistoryKey = (key) => /^\d/.test(key);
export const dateOfKey = (key) => key.slice(0, 10);
export const kindOf = (key) => key.split("/")[isHistoryKey(key) ? 1 : 0];
export const idOfKey = (key) => key.slice(key.lastIndexOf("/") + 1);
