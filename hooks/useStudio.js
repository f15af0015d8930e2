import { router } from "expo-router";
import { useCallback, useState } from "react";
import { createDraft, readDrafts } from "../actions/studio.js";
import { BLANK_LIFESTYLE } from "../constants/defaults.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { habitName } from "../src/i18n/habitText.js";
import { itemFromSlot, standingText } from "../src/i18n/lifestyleText.js";
import { draftsIn } from "../storage/state.js";
import { toggled } from "../utils/common/collections.js";
import { shareableSlots } from "../utils/lifestyles/fromDay.js";
import { isCustomHabit } from "../utils/plan/habits.js";
import { useExits } from "./common/useExits.js";
import { useLoaded } from "./common/useLoaded.js";
import { useStandings } from "./common/useStandings.js";
import { useTask } from "./common/useTask.js";

const open = (id) => router.navigate(`/studio/${id}`);

export function useStudio() {
  const app = useApp();
  const locale = useLocale();
  const plan = useStored((state) => state.plan);
  const docs = useStored((state) => state.docs);
  const local = useLoaded(useCallback(() => readDrafts(app), [app]));
  const standings = useStandings();
  const [chosenIds, setChosenIds] = useState(null);
  const [run] = useTask();
  const customHabits = plan.habits.filter(isCustomHabit);

  const start = (items) =>
    run(async () => {
      setChosenIds(null);
      open(await createDraft(app, { ...BLANK_LIFESTYLE, items }));
    });
  const startFromDay = (ids) =>
    start(
      shareableSlots(plan, ids).map((each, index) =>
        itemFromSlot(each, index, locale),
      ),
    );

  return {
    t: locale.t,
    exits: useExits(),
    isLoading: local.isLoading || standings.isLoading,
    problem: local.error ? local : standings,
    lifestyles: draftsIn(docs).map((draft) => ({
      id: draft.id,
      content: draft.content,
      standing: standingText(standings.of(draft), locale),
      open: () => open(draft.id),
    })),
    startBlank: () => start([]),
    startFromDay: () =>
      customHabits.length > 0 ? setChosenIds([]) : startFromDay([]),
    habitPicker: chosenIds && {
      habits: customHabits.map((habit) => ({
        id: habit.id,
        name: habitName(habit, locale),
        checked: chosenIds.includes(habit.id),
      })),
      onToggle: (id) => setChosenIds(toggled(chosenIds, id)),
      onConfirm: () => startFromDay(chosenIds),
      onCancel: () => setChosenIds(null),
    },
  };
}
