import { ModerationCase } from "../components/moderation/index.js";
import { DeadEnd } from "../components/shell/index.js";
import {
  Heading,
  Notice,
  Problem,
  PromptDialog,
  Screen,
  Segmented,
  Spinner,
} from "../components/ui/index.js";
import { MODERATION_VIEWS } from "../constants/options.js";
import { useModeration } from "../hooks/useModeration.js";
import { HideReason } from "../utils/schemas/api.js";

export default function Moderation() {
  const {
    t,
    exits,
    isModerator,
    view,
    setView,
    lifestyles,
    error,
    reload,
    handlers,
    hideProps,
  } = useModeration();
  if (!isModerator) return <DeadEnd {...exits} />;
  return (
    <Screen onBack={exits.onBack}>
      <Heading title={t("moderation.title")} />
      <Segmented
        unlabelled
        label={t("moderation.title")}
        options={MODERATION_VIEWS}
        nameOf={(each) => t(`moderation.views.${each}`)}
        value={view}
        onChange={setView}
      />
      <Problem error={error} onRetry={reload} />
      {!lifestyles && !error && <Spinner />}
      {lifestyles?.length === 0 && (
        <Notice icon="check" color="done" title={t("moderation.empty")} />
      )}
      {lifestyles?.map((lifestyle) => (
        <ModerationCase
          key={lifestyle.id}
          lifestyle={lifestyle}
          {...handlers}
        />
      ))}
      {hideProps && (
        <PromptDialog
          {...hideProps}
          field={{
            label: t("moderation.reason"),
            hint: t("moderation.reasonHint"),
            multiline: true,
          }}
          schema={HideReason}
          action={{ kind: "danger", title: t("moderation.hide") }}
        />
      )}
    </Screen>
  );
}
