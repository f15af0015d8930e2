import { useLocale } from "../../context/ThemeContext.js";
import { CreatorName } from "../../utils/schemas/api.js";
import { Icon, Line, PromptDialog, Text } from "../ui/index.js";

export default function PublishDialog({ creatorName, onPublish, onCancel }) {
  const { t } = useLocale();
  return (
    <PromptDialog
      title={t("studio.rulesTitle")}
      field={{
        label: t("studio.creatorName"),
        hint: t("studio.creatorNameHint"),
      }}
      initial={creatorName}
      schema={CreatorName}
      action={{ title: t("studio.agreeAndPublish") }}
      onSubmit={onPublish}
      onCancel={onCancel}
    >
      {t("studio.rules", { returnObjects: true }).map((rule) => (
        <Line key={rule}>
          <Icon name="check" color="done" size={18} />
          <Text color="secondary">{rule}</Text>
        </Line>
      ))}
    </PromptDialog>
  );
}
