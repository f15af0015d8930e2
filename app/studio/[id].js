import { LifestyleOverview } from "../../components/lifestyle/index.js";
import { DeadEnd } from "../../components/shell/index.js";
import { DraftForm, PublishDialog } from "../../components/studio/index.js";
import {
  Button,
  Chip,
  Group,
  Heading,
  Line,
  Notice,
  Problem,
  Row,
  Screen,
  Spinner,
} from "../../components/ui/index.js";
import { useLifestyleEditor } from "../../hooks/useLifestyleEditor.js";

export default function LifestyleEditor() {
  const {
    t,
    exits,
    loading,
    form,
    scrollRef,
    hiddenReason,
    previewProps,
    publishProps,
    withdraw,
    discard,
    ...editor
  } = useLifestyleEditor();
  if (!form) {
    if (!loading.isLoading && !loading.error) return <DeadEnd {...exits} />;
    return (
      <Screen onBack={exits.onBack}>
        {loading.error ? (
          <Problem error={loading.error} onRetry={loading.reload} />
        ) : (
          <Spinner />
        )}
      </Screen>
    );
  }
  if (previewProps) {
    return (
      <Screen
        key="preview"
        onBack={editor.edit}
        footer={
          <Button
            kind="outline"
            title={t("studio.keepEditing")}
            onPress={editor.edit}
          />
        }
      >
        <LifestyleOverview {...previewProps} />
      </Screen>
    );
  }

  const footer = (
    <Line wrap>
      <Button
        kind="outline"
        share
        title={t("studio.saveDraft")}
        onPress={editor.keepDraft}
      />
      <Button
        share
        title={t("studio.publish")}
        disabled={Boolean(hiddenReason)}
        onPress={editor.publish}
      />
    </Line>
  );
  return (
    <Screen
      key="form"
      onBack={exits.onBack}
      corner={<Chip title={t("studio.preview")} onPress={editor.preview} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      <Heading title={t("studio.editTitle")} subtitle={editor.standing} />
      {hiddenReason && (
        <Notice
          icon="warning"
          color="warning"
          title={t("studio.hiddenTitle")}
          body={hiddenReason}
        />
      )}
      <DraftForm {...form} />
      {withdraw && (
        <Group>
          <Row title={t("studio.openInStore")} onPress={editor.openInStore} />
          <Row
            color="danger"
            title={t("confirm.withdraw.action")}
            onPress={withdraw}
          />
        </Group>
      )}
      {discard && (
        <Button
          kind="danger"
          title={t("confirm.deleteDraft.action")}
          onPress={discard}
        />
      )}
      {publishProps && <PublishDialog {...publishProps} />}
    </Screen>
  );
}
