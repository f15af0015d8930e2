export const RECORD_COLUMNS = "key, value, updated_at AS updatedAt, device";

export const recordOf = ({ key, value, updatedAt, device }) => ({
  key,
  value: JSON.parse(value),
  updatedAt,
  device,
});
