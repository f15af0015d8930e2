import { useLocale } from "../../context/ThemeContext.js";
import { Button, Dialog, Group, Row } from "../ui/index.js";

export default function RestorePreview({ facts, onConfirm, onCancel }) {
  const { t } = useLocale();
  return (
    <Dialog
      title={t("backup.previewTitle")}
      body={t("backup.restoreHint")}
      onCancel={onCancel}
    >
      <Group>
        {Object.entries(facts).map(([name, fact]) => (
          <Row key={name} title={t(`backup.facts.${name}`)} subtitle={fact} />
        ))}
      </Group>
      <Button title={t("backup.confirm")} onPress={onConfirm} />
    </Dialog>
  );
}
