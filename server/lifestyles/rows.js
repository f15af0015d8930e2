export const WITH_CREATOR =
  "lifestyles JOIN accounts ON accounts.id = creator_id";

export const SUMMARY_COLUMNS = `
  lifestyles.id, version, lifestyles.adopt_count AS adoptCount, summary,
  public_id AS creatorPublicId, creator_name AS creatorName`;

export const STATUS_COLUMNS =
  "iif(hidden_reason IS NULL, status, 'hidden') AS status, hidden_reason AS hiddenReason";

export const summaryOf = ({
  id,
  version,
  adoptCount,
  summary,
  creatorPublicId,
  creatorName,
}) => ({
  id,
  version,
  adoptCount,
  creator: { id: creatorPublicId, name: creatorName },
  ...JSON.parse(summary),
});
