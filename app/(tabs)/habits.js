import { Fragment } from "react";
import { HabitGroup } from "../../components/habits/index.js";
import {
  Button,
  Heading,
  Row,
  Screen,
  SectionTitle,
} from "../../components/ui/index.js";
import { useHabits } from "../../hooks/useHabits.js";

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
      {lifestyles.map(({ id, title, habits, open, remove }) => (
        <Fragment key={id}>
          <SectionTitle byUser title={title} />
          <HabitGroup {...listProps} habits={habits}>
            <Row title={t("habits.lifestyleDetails")} onPress={open} />
            <Row
              color="danger"
              title={t("lifestyle.remove")}
              onPress={remove}
            />
          </HabitGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
