export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

export const sum = (numbers) =>
  numbers.reduce((total, each) => total + each, 0);

export const unique = (values) => [...new Set(values)];

export const toggled = (values, value) =>
  values.includes(value)
    ? values.filter((each) => each !== value)
    : [...values, value];

export const replacedAt = (values, index, value) =>
  values.map((each, at) => (at === index ? value : each));

export const swapped = (values, first, second) =>
  replacedAt(replacedAt(values, first, values[second]), second, values[first]);

export function groupBy(values, keyOf) {
  const groups = new Map();
  for (const value of values) {
    const key = keyOf(value);
    if (groups.has(key)) groups.get(key).push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

/** Caches a pure function of one immutable object and some primitives, for as long as the object lives. */
export function memoize(compute) {
  const caches = new WeakMap();
  return (subject, ...rest) => {
    if (!caches.has(subject)) caches.set(subject, new Map());
    const cache = caches.get(subject);
    const key = rest.join();
    if (!cache.has(key)) cache.set(key, compute(subject, ...rest));
    return cache.get(key);
  };
}
