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
  const { t, exits, isLoading, problem, lifestyles, habitPicker, ...studio } =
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
      <Problem error={problem.error} onRetry={problem.reload} />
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
          {lifestyles.map(({ id, content, standing, open }) => (
            <Row
              key={id}
              strong
              byUser
              leading={<IconTile {...lifestyleTile(content)} />}
              title={content.title.trim() || t("studio.untitled")}
              subtitle={standing}
              onPress={open}
            />
          ))}
        </Group>
      )}
      {habitPicker && <HabitPicker {...habitPicker} />}
    </Screen>
  );
}
