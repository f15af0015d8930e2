import { Redirect } from "expo-router";
import {
  DayPreview,
  HoursFields,
  PlanNumber,
} from "../components/plan/index.js";
import { Button, Heading, Screen, Text } from "../components/ui/index.js";
import { useScheduleEditor } from "../hooks/common/useScheduleEditor.js";

export default function WindDown() {
  const { t, exits, isLocked, form, save } = useScheduleEditor();
  if (isLocked) return <Redirect href="/paywall" />;
  return (
    <Screen
      onBack={exits.onBack}
      footer={<Button title={t("common.save")} onPress={save} />}
    >
      <Heading tile={{ icon: "sleep" }} title={t("settings.windDown")} />
      <Text color="secondary">{t("settings.windDownHint")}</Text>
      <HoursFields form={form}>
        <PlanNumber form={form} name="windDownMin" />
      </HoursFields>
      <DayPreview plan={form.preview} />
    </Screen>
  );
}
