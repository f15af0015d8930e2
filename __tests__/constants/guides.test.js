import { GUIDES } from "../../constants/guides.js";
import { CATALOGUES } from "../../src/i18n/catalogues.js";
import { sum } from "../../utils/common/collections.js";

const WORKOUTS = Object.entries(GUIDES).filter(
  ([, { kind }]) => kind === "workout",
);

test.each(WORKOUTS)("%s lasts 2 to 5 minutes", (_guideId, { seconds }) => {
  expect(sum(seconds)).toBeGreaterThanOrEqual(120);
  expect(sum(seconds)).toBeLessThanOrEqual(300);
});

test.each(Object.entries(GUIDES))(
  "%s has one text for each step",
  (guideId, { seconds }) => {
    expect(CATALOGUES.en.guides[guideId].steps).toHaveLength(seconds.length);
  },
);
