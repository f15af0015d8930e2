const WEAK_BELOW = 1e11;

export const nextStamp = (now, highestSeen) => Math.max(now, highestSeen + 1);

/**
 * For what nobody decided: defaults, an idle day's due list, half a checklist. Being in
 * seconds, a weak stamp loses to every real one, yet weak stamps keep their own order.
 */
export const weakStamp = (instant) => Math.floor(instant / 1000);

export const isWeak = ({ updatedAt }) => updatedAt < WEAK_BELOW;

export const highestStamp = (records) =>
  records.reduce((highest, { updatedAt }) => Math.max(highest, updatedAt), 0);
