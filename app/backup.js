import { RestorePreview } from "../components/settings/index.js";
import {
  Card,
  Group,
  Heading,
  Meter,
  Problem,
  Row,
  Screen,
  Text,
} from "../components/ui/index.js";
import { useBackup } from "../hooks/useBackup.js";

export default function Backup() {
  const { t, exits, hasPlan, share, error, undo, preview, ...backup } =
    useBackup();
  return (
    <Screen onBack={exits.onBack}>
      <Heading title={t("backup.title")} subtitle={t("backup.pitch")} />
      <Problem error={error} />
      <Group hint={hasPlan ? t("backup.privacy") : null}>
        {hasPlan && (
          <Row
            title={t("backup.export")}
            subtitle={t("backup.exportHint")}
            onPress={backup.exportBackup}
          />
        )}
        <Row
          title={t("backup.restore")}
          subtitle={t("backup.restoreHint")}
          onPress={backup.choose}
        />
        {undo && <Row title={t("confirm.undoRestore.action")} onPress={undo} />}
        {hasPlan && (
          <Row
            title={t("backup.csv")}
            subtitle={t("backup.csvHint")}
            onPress={backup.exportHistory}
          />
        )}
      </Group>
      {share !== null && (
        <Card>
          <Text>{t("backup.working")}</Text>
          <Meter label={t("backup.working")} share={share} />
        </Card>
      )}
      {preview && <RestorePreview {...preview} />}
    </Screen>
  );
}
