import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { editSchedule } from "../actions/plan.js";
import { BLANK_ITEM } from "../constants/defaults.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { habitName } from "../src/i18n/habitText.js";
import {
  withHabit,
  withHabitFields,
  withoutHabit,
} from "../utils/plan/edits.js";
import {
  findHabit,
  habitFromItem,
  isBaseHabit,
  itemFromHabit,
} from "../utils/plan/habits.js";
import { ItemParams } from "../utils/schemas/item.js";
import { confirm } from "./common/ask.js";
import { useProblems } from "./common/useProblems.js";
import { useScheduleEditor } from "./common/useScheduleEditor.js";

export function useHabitEditor() {
  const app = useApp();
  const locale = useLocale();
  const params = useLocalSearchParams();
  const isNew = params.id === "new";
  const [id] = useState(() => (isNew ? app.makeId().slice(0, 13) : params.id));
  const { form, run, leave, commit, ...editor } = useScheduleEditor((plan) =>
    isNew ? withHabit(plan, habitFromItem({ ...BLANK_ITEM, id })) : plan,
  );
  const { edit } = form;

  const habit = findHabit(form.draft, id);
  const isItem = habit && !isBaseHabit(habit);
  const { problems, check } = useProblems(ItemParams, habit?.params);
  const changeItem = useCallback(
    (change) =>
      edit((plan) =>
        withHabit(plan, withItemChanged(findHabit(plan, id), change)),
      ),
    [edit, id],
  );
  if (!habit) return editor;

  const name = isNew
    ? locale.t("habits.new")
    : habitName(findHabit(form.opened, id), locale);

  async function remove() {
    if (!(await confirm(app, "removeHabit", { name }))) return;
    await editSchedule(app, (plan) => withoutHabit(plan, id));
    leave();
  }

  return {
    ...editor,
    form,
    habit,
    name,
    itemProps: isItem && {
      item: itemFromHabit(habit),
      problems,
      onChange: changeItem,
    },
    setTone: (toneOverride) =>
      edit((plan) => withHabitFields(plan, [id], { toneOverride })),
    save: () =>
      run(async () => {
        if (isItem) check();
        await commit();
      }),
    remove: isItem && !isNew && (() => run(remove)),
  };
}

function withItemChanged(habit, change) {
  const { category, params } = habitFromItem(change(itemFromHabit(habit)));
  return { ...habit, category, params };
}
