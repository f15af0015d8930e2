const workout = (...seconds) => ({ kind: "workout", seconds });

/** The timing of each built-in checklist. The catalogues hold their words. */
export const GUIDES = {
  cardio0: workout(30, 90, 60, 30),
  cardio1: workout(30, 45, 45, 30, 30),
  cardio2: workout(30, 45, 45, 30, 30),
  cardio3: workout(30, 60, 60, 30),
  flexibility0: workout(30, 30, 60, 60),
  flexibility1: workout(30, 45, 45, 45, 45, 30),
  flexibility2: workout(30, 40, 40, 35, 35),
  flexibility3: workout(30, 30, 30, 30),
  strength0: workout(30, 45, 30, 45, 30),
  strength1: workout(30, 45, 30, 45, 30),
  strength2: workout(30, 40, 40, 40, 30),
  strength3: workout(30, 45, 45, 30, 30),
  windDown: { kind: "todo", seconds: [null, null, null, null] },
  eveningTea: { kind: "recipe", seconds: [null, null, null, 300, null] },
};
