export { default as StoreFilters } from "./StoreFilters.js";
export { default as StoreList } from "./StoreList.js";
