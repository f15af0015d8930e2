const TILES = new Map(
  Object.entries({
    morning: { icon: "wake", color: "sleep" },
    calm: { icon: "calm", color: "hydration" },
    fitness: { icon: "movement" },
    food: { icon: "nutrition" },
    sleep: { icon: "sleep" },
    evening: { icon: "sleep" },
    focus: { icon: "focus", color: "screen" },
    strength: { icon: "strength", color: "movement" },
    outdoors: { icon: "streak", color: "nutrition" },
  }),
);

/** The first tag that has a picture gives it. */
export const lifestyleTile = ({ tags }) =>
  TILES.get(tags.find((tag) => TILES.has(tag))) ?? { icon: "custom" };
