export { default as AdoptSheet } from "./AdoptSheet.js";
export { default as LifestyleCard } from "./LifestyleCard.js";
export { default as LifestyleOverview } from "./LifestyleOverview.js";
export { lifestyleTile } from "./lifestyleTile.js";
