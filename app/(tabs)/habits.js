import { HabitGroup } from "../../components/habits/index.js";
import {
  Button,
  Heading,
  Row,
  Screen,
  SectionTitle,
} from "../../components/ui/index.js";
import { useAdoptedLifestyle } from "../../hooks/useAdoptedLifestyle.js";
import { useHabits } from "../../hooks/useHabits.js";

function AdoptedLifestyle({ adoption, ...groupProps }) {
  const { t, title, newerVersion, onOpen, onUpdate, onRemove } =
    useAdoptedLifestyle(adoption);

  return (
    <>
      <SectionTitle byUser title={title} />
      <HabitGroup {...groupProps}>
        {newerVersion && (
          <Row
            strong
            title={t("lifestyle.update", { version: newerVersion })}
            onPress={onUpdate}
          />
        )}
        <Row title={t("habits.lifestyleDetails")} onPress={onOpen} />
        <Row color="danger" title={t("lifestyle.remove")} onPress={onRemove} />
      </HabitGroup>
    </>
  );
}

export default function Habits() {
  const { t, countToday, own, lifestyles, add, listProps } = useHabits();
  return (
    <Screen isTab>
      <Heading
        title={t("tabs.habits")}
        subtitle={t("habits.today", { count: countToday })}
      />
      <HabitGroup {...listProps} habits={own} />
      <Button kind="outline" icon="add" title={t("habits.add")} onPress={add} />
      {lifestyles.map((lifestyle) => (
        <AdoptedLifestyle
          key={lifestyle.adoption.id}
          {...lifestyle}
          {...listProps}
        />
      ))}
    </Screen>
  );
}
