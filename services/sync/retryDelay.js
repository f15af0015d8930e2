const FIRST_MS = 2000;
const LONGEST_MS = 300_000;

/** Doubles with each failure. `chance`, from 0 to 1, spreads phones out after an outage. */
export const retryDelay = (failures, chance) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (1 - chance / 2);
