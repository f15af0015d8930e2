import { router } from "expo-router";
import { useMemo, useState } from "react";
import { adoptLifestyle } from "../actions/lifestyles.js";
import { isLocked } from "../actions/plan.js";
import { useApp } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { habitNames } from "../src/i18n/habitText.js";
import { todayIn } from "../storage/state.js";
import {
  habitsToSwitchOff,
  withAdoption,
} from "../utils/lifestyles/adoption.js";
import {
  findAdoption,
  habitsOfLifestyle,
  isOwnHabit,
} from "../utils/plan/habits.js";
import { weekdayOf } from "../utils/time/dates.js";
import { useTask } from "./common/useTask.js";

/** The Replace or Overlay sheet: `sheet` is null while it is closed. */
export function useAdoption(plan, lifestyle, onAdopted) {
  const app = useApp();
  const locale = useLocale();
  const [choice, setChoice] = useState(null);
  const [problem, setProblem] = useState(null);
  const [run] = useTask(setProblem);
  const adopted = useMemo(
    () =>
      choice &&
      lifestyle &&
      withAdoption(plan, lifestyle, choice, app.clock.now()),
    [app, plan, lifestyle, choice],
  );

  function choose(fields) {
    setProblem(null);
    setChoice(fields && { ...choice, ...fields });
  }

  const open = () =>
    isLocked(app)
      ? router.navigate("/paywall")
      : choose({ mode: "overlay", includeLifestyles: false });
  if (!adopted) return { open, sheet: null };

  const title = locale.embed(lifestyle.title);
  const isOtherAndOn = ({ id }) =>
    id !== lifestyle.id &&
    habitsOfLifestyle(plan, id).some(({ enabled }) => enabled);

  async function adopt() {
    await adoptLifestyle(app, lifestyle, choice);
    choose(null);
    app.toast.set({ message: locale.t("adopt.done", { title }) });
    onAdopted();
  }

  return {
    open,
    sheet: {
      title,
      choice,
      choose,
      isAlreadyAdopted: findAdoption(plan, lifestyle.id) !== undefined,
      goingOff: habitNames(
        habitsToSwitchOff(plan, lifestyle.id, choice).filter(isOwnHabit),
        locale,
      ),
      otherLifestyles: locale.format.list(
        plan.lifestyles
          .filter(isOtherAndOn)
          .map((other) => locale.embed(other.title)),
      ),
      preview: {
        plan: adopted,
        lifestyleId: lifestyle.id,
        initialWeekday: weekdayOf(todayIn(app.store.get(), app.present())),
      },
      problem,
      confirm: () => run(adopt),
      close: () => choose(null),
    },
  };
}
