import { dequal } from "dequal/lite";
import { router } from "expo-router";
import { useCallback, useState } from "react";
import { createDraft, readDrafts } from "../actions/studio.js";
import { BLANK_LIFESTYLE } from "../constants/defaults.js";
import { BASE_HABITS } from "../constants/options.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { habitName } from "../src/i18n/habitText.js";
import { itemFromSlot, standingText } from "../src/i18n/lifestyleText.js";
import { draftsIn } from "../storage/state.js";
import { toggled } from "../utils/common/collections.js";
import { listShareableSlots } from "../utils/lifestyles/fromDay.js";
import { isOwnHabit } from "../utils/plan/habits.js";
import { hasScheduledSlot } from "../utils/schedule/layout.js";
import { useExits } from "./common/useExits.js";
import { useLoaded } from "./common/useLoaded.js";
import { useStandings } from "./common/useStandings.js";
import { useTask } from "./common/useTask.js";

const openDraft = (id) => router.navigate(`/studio/${id}`);

const isBlankDraft = ({ content }) => dequal(content, BLANK_LIFESTYLE);

/** The "Start from my day" dialog. `habitPicker` is null while it is closed. */
function useHabitPicker(startDraft) {
  const locale = useLocale();
  const plan = useStored((state) => state.plan);
  const [selectedIds, setSelectedIds] = useState(null);
  const startFromDay = () => setSelectedIds(BASE_HABITS);
  if (!selectedIds) return { startFromDay, habitPicker: null };

  const shareableSlots = listShareableSlots(plan, selectedIds);
  const habits = plan.habits.filter(
    (habit) => isOwnHabit(habit) && hasScheduledSlot(plan, habit.id),
  );

  return {
    startFromDay,
    habitPicker: {
      habits: habits.map((habit) => ({
        id: habit.id,
        name: habitName(habit, locale),
        checked: selectedIds.includes(habit.id),
      })),
      itemCount: shareableSlots.length,
      onToggle: (id) => setSelectedIds(toggled(selectedIds, id)),
      onCancel: () => setSelectedIds(null),
      onConfirm() {
        setSelectedIds(null);
        startDraft(
          shareableSlots.map((shareableSlot, index) =>
            itemFromSlot(shareableSlot, index, locale),
          ),
        );
      },
    },
  };
}

export function useStudio() {
  const app = useApp();
  const locale = useLocale();
  const drafts = draftsIn(useStored((state) => state.docs));
  const localRequest = useLoaded(useCallback(() => readDrafts(app), [app]));
  const serverStatuses = useStandings();
  const [runTask] = useTask();
  const blankDraft = drafts.find(isBlankDraft);

  const startDraft = (items) =>
    runTask(async () =>
      openDraft(await createDraft(app, { ...BLANK_LIFESTYLE, items })),
    );

  return {
    t: locale.t,
    exits: useExits(),
    isLoading: localRequest.isLoading || serverStatuses.isLoading,
    request: localRequest.error ? localRequest : serverStatuses,
    lifestyles: drafts.map((draft) => ({
      id: draft.id,
      content: draft.content,
      statusText: standingText(serverStatuses.of(draft), locale),
      onOpen: () => openDraft(draft.id),
    })),
    startBlank: () => (blankDraft ? openDraft(blankDraft.id) : startDraft([])),
    ...useHabitPicker(startDraft),
  };
}
