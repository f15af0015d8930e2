import { Stack } from "expo-router";
import { Shell } from "../components/shell/index.js";
import { useShell } from "../hooks/useShell.js";

export { FaultScreen as ErrorBoundary } from "../components/shell/index.js";

const OPTIONS = { headerShown: false };

const screens = (...names) =>
  names.map((name) => <Stack.Screen key={name} name={name} />);

const BEFORE_A_PLAN = screens("welcome", "quiz");
const WITH_A_PLAN = screens(
  "(tabs)",
  "reminder/[date]/[slotId]",
  "habit/[id]",
  "wind-down",
  "retake",
  "pause",
  "progress",
  "day/[date]",
  "paywall",
  "studio/index",
  "studio/[id]",
  "moderation",
);

export default function RootLayout() {
  const { hasPlan, ...overlays } = useShell();
  return (
    <Shell {...overlays}>
      <Stack screenOptions={OPTIONS}>
        <Stack.Protected guard={hasPlan}>{WITH_A_PLAN}</Stack.Protected>
        <Stack.Protected guard={!hasPlan}>{BEFORE_A_PLAN}</Stack.Protected>
      </Stack>
    </Shell>
  );
}
