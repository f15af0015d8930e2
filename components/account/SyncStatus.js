import { useLocale } from "../../context/ThemeContext.js";
import { unique } from "../../utils/common/collections.js";
import {
  Button,
  Card,
  Group,
  Meter,
  Notice,
  Problem,
  Row,
  Text,
} from "../ui/index.js";

export default function SyncStatus({
  isRunning,
  problem,
  lastSynced,
  waiting,
  downloadShare,
  refusals,
  onSync,
}) {
  const { t } = useLocale();
  return (
    <>
      <Group title={t("account.sync")}>
        <Row
          title={t("account.lastSynced")}
          value={isRunning ? t("account.syncing") : lastSynced}
          testID="last-synced"
        />
        <Row
          title={t("account.waiting")}
          value={waiting}
          testID="edits-waiting"
        />
      </Group>
      {downloadShare !== null && (
        <Card>
          <Text>{t("account.downloading")}</Text>
          <Meter label={t("account.downloading")} share={downloadShare} />
        </Card>
      )}
      {refusals.length > 0 && (
        <Notice
          icon="warning"
          color="warning"
          title={t("account.refused")}
          body={unique(refusals).join("\n")}
        />
      )}
      {problem ? (
        <Problem error={problem} onRetry={onSync} />
      ) : (
        <Button
          kind="outline"
          icon="sync"
          title={t("account.syncNow")}
          onPress={onSync}
        />
      )}
    </>
  );
}
