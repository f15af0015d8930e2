import { Redirect } from "expo-router";
import { BaseHabitFields } from "../../components/habits/index.js";
import { ItemEditor } from "../../components/item/index.js";
import { DayPreview } from "../../components/plan/index.js";
import { ToneChoice } from "../../components/settings/index.js";
import { DeadEnd } from "../../components/shell/index.js";
import { Button, Heading, Screen } from "../../components/ui/index.js";
import { useHabitEditor } from "../../hooks/useHabitEditor.js";

export default function HabitEditor() {
  const {
    t,
    exits,
    isLocked,
    form,
    habit,
    name,
    itemProps,
    setTone,
    save,
    remove,
  } = useHabitEditor();
  if (isLocked) return <Redirect href="/paywall" />;
  if (!habit) return <DeadEnd {...exits} />;

  // Sleep's hours move every reminder, so its preview shows them all.
  const preview = (
    <DayPreview
      plan={form.preview}
      habitId={habit.id === "sleep" ? undefined : habit.id}
    />
  );
  return (
    <Screen
      onBack={exits.onBack}
      footer={<Button title={t("common.save")} onPress={save} />}
    >
      <Heading
        tile={{ icon: habit.category }}
        overline={t(habit.enabled ? "habits.habit" : "habits.switchedOff")}
        title={name}
      />
      {itemProps ? (
        <ItemEditor {...itemProps}>{preview}</ItemEditor>
      ) : (
        <>
          <BaseHabitFields form={form} habit={habit} />
          {preview}
        </>
      )}
      <ToneChoice
        defaultTone={form.draft.profile.tone}
        habitId={habit.id}
        value={habit.toneOverride}
        onChange={setTone}
      />
      {remove && (
        <Button
          kind="danger"
          title={t("confirm.removeHabit.action")}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
