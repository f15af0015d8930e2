import { useLocale } from "../../context/ThemeContext.js";
import { Group, Row } from "../ui/index.js";

export default function NotificationRows({
  permission,
  allow,
  openExactAlarms,
  sendTest,
}) {
  const { t } = useLocale();
  return (
    <Group title={t("notifications.title")}>
      <Row
        title={t(
          `notifications.actions.${permission === "undetermined" ? permission : "denied"}`,
        )}
        value={permission && t(`notifications.states.${permission}`)}
        onPress={allow}
      />
      {openExactAlarms && (
        <Row
          title={t("notifications.exactTitle")}
          subtitle={t("notifications.exactBody")}
          onPress={openExactAlarms}
        />
      )}
      <Row title={t("notifications.sendTest")} onPress={sendTest} />
    </Group>
  );
}
