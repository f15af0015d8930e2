/** The chance of `hits` or fewer in `tries`, when each has the chance `rate`. */
export function chanceOfAtMost(hits, tries, rate) {
  let logTerm = tries * Math.log(1 - rate);
  let chance = Math.exp(logTerm);
  for (let count = 1; count <= hits; count++) {
    logTerm += Math.log(((tries - count + 1) / count) * (rate / (1 - rate)));
    chance += Math.exp(logTerm);
  }
  return chance;
}

/** Never quite 0 or 1, which would call any exception impossible. */
export const cautiousRate = (hits, tries) => (hits + 1) / (tries + 2);

export const median = (numbers) =>
  [...numbers].sort((first, second) => first - second)[
    Math.floor(numbers.length / 2)
  ] ?? 0;
