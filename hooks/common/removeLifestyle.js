import { removeLifestyle } from "../../actions/lifestyles.js";
import { habitNames } from "../../src/i18n/habitText.js";
import { habitsToSwitchBack } from "../../utils/lifestyles/adoption.js";
import { findAdoption } from "../../utils/plan/habits.js";
import { ask } from "./ask.js";

export async function confirmAndRemoveLifestyle(app, id) {
  const locale = app.locale();
  const { t } = locale;
  const { plan } = app.store.get();
  const waiting = habitsToSwitchBack(plan, id);
  const remove = {
    title: t("lifestyle.remove"),
    kind: "danger",
    value: { switchBack: false },
  };
  const wording =
    waiting.length === 0
      ? { body: t("lifestyle.removeBody"), choices: [remove] }
      : {
          body: `${t("lifestyle.removeBody")} ${t("lifestyle.switchedOff", { habits: habitNames(waiting, locale) })}`,
          choices: [
            {
              title: t("lifestyle.removeAndSwitchBack"),
              value: { switchBack: true },
            },
            remove,
          ],
        };
  const options = await ask(app, {
    title: t("lifestyle.removeTitle", {
      title: locale.embed(findAdoption(plan, id).title),
    }),
    ...wording,
  });
  if (options) await removeLifestyle(app, id, options);
}
