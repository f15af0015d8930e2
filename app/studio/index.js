import { lifestyleTile } from "../../components/lifestyle/index.js";
import { HabitPicker } from "../../components/studio/index.js";
import {
  Button,
  Group,
  Heading,
  IconTile,
  Notice,
  Problem,
  Row,
  Screen,
  Spinner,
} from "../../components/ui/index.js";
import { useStudio } from "../../hooks/useStudio.js";

export default function Studio() {
  const { t, exits, isLoading, request, lifestyles, habitPicker, ...studio } =
    useStudio();
  const footer = (
    <>
      <Button title={t("studio.new")} onPress={studio.startBlank} />
      <Button
        kind="outline"
        title={t("studio.fromDay")}
        onPress={studio.startFromDay}
      />
    </>
  );
  return (
    <Screen onBack={exits.onBack} footer={footer}>
      <Heading title={t("studio.title")} subtitle={t("studio.pitch")} />
      <Problem error={request.error} onRetry={request.reload} />
      {lifestyles.length === 0 &&
        (isLoading ? (
          <Spinner />
        ) : (
          <Notice
            icon="edit"
            title={t("studio.emptyTitle")}
            body={t("studio.emptyBody")}
          />
        ))}
      {lifestyles.length > 0 && (
        <Group>
          {lifestyles.map(({ id, content, statusText, onOpen }) => (
            <Row
              key={id}
              strong
              byUser
              leading={<IconTile {...lifestyleTile(content)} />}
              title={content.title.trim() || t("studio.untitled")}
              subtitle={statusText}
              onPress={onOpen}
            />
          ))}
        </Group>
      )}
      {habitPicker && <HabitPicker {...habitPicker} />}
    </Screen>
  );
}
