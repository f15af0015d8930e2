export const slotTile = ({ role, category }) => ({
  icon: role === "wake" ? "wake" : category,
  color: category,
});
