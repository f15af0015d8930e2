import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { mersenne } from "pure-rand/generator/mersenne";

/** A reproducible random source for `seed`. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  const nextInteger = (min, max) => uniformInt(generator, min, max);
  const nextFloat = () => uniformFloat64(generator);

  return {
    nextInteger,
    nextFloat,
    nextBoolean: (probability = 0.5) => nextFloat() < probability,
    pickElement: (values) => values[nextInteger(0, values.length - 1)],
  };
}
