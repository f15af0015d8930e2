import { dailyCalm } from "./dailyCalm.js";
import { eatWellDaily } from "./eatWellDaily.js";
import { mindfulMornings } from "./mindfulMornings.js";
import { morningRunner } from "./morningRunner.js";
import { noGymFitness } from "./noGymFitness.js";
import { plantBasedBudget } from "./plantBasedBudget.js";
import { strengthFoundations } from "./strengthFoundations.js";
import { weeklyMealPrep } from "./weeklyMealPrep.js";

/** A template that sets a higher `version` is offered to its adopters as an update. */
export const TEMPLATES = [
  mindfulMornings,
  dailyCalm,
  morningRunner,
  strengthFoundations,
  noGymFitness,
  eatWellDaily,
  plantBasedBudget,
  weeklyMealPrep,
].map((template) => ({
  version: 1,
  creator: { id: null, name: "Dotwell" },
  status: "published",
  priceTier: null,
  locked: false,
  adoptCount: 0,
  ...template,
}));
