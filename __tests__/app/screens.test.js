import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Platform } from "react-native";
import { saveDraft } from "../../actions/studio.js";
import { createDeviceScheduler } from "../../device/scheduler.js";
import { createFakeBackend } from "../../test/fakes/backend/index.js";
import {
  DEFAULT_ACTION_IDENTIFIER,
  buildNotificationResponse,
  createFakeNotifications,
} from "../../test/fakes/fakeNotifications.js";
import { getBackendServices, signInApp } from "../../test/helpers/accounts.js";
import { createModeratorClient } from "../../test/helpers/apiClient.js";
import { buildLifestyleContent } from "../../test/helpers/builders.js";
import {
  launchAppWithPlan,
  launchTestApp,
} from "../../test/helpers/testApp.js";
import { TODAY } from "../../test/helpers/time.js";
import { renderApp } from "../../test/native/renderApp.js";

async function pressButton(name) {
  const button = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

async function renderFromNotification(actionIdentifier) {
  const app = await launchAppWithPlan();
  const notifications = createFakeNotifications(Platform.OS, app.clock);
  notifications.state.lastResponse = buildNotificationResponse(
    actionIdentifier,
    { date: TODAY, slotId: "nutrition.cutoff.1" },
  );
  renderApp({
    ...app,
    scheduler: createDeviceScheduler(notifications, Platform.OS, app.clock),
  });
}

test.each([
  ["/", "Today"],
  ["/habits", "Habits"],
  ["/store", "Store"],
  ["/settings", "Settings"],
  ["/account", "Account"],
  [`/reminder/${TODAY}/nutrition.cutoff.1`, "Eating cutoff"],
  ["/habit/sleep", "Sleep"],
  ["/habit/hydration", "Hydration"],
  ["/habit/movement", "Movement"],
  ["/habit/screen", "Screen"],
  ["/habit/nutrition", "Nutrition"],
  ["/habit/new", "New habit"],
  ["/wind-down", "Wind-down"],
  ["/retake", "When does your day start and end?"],
  ["/pause", "Quiet or pause"],
  ["/progress", "Progress"],
  [`/day/${TODAY}`, /7 January/],
  ["/backup", "Backup"],
  ["/about", "About"],
  ["/legal/terms", "Terms"],
  ["/sign-in", "Sign in"],
  ["/paywall", "Keep shaping your day"],
  ["/lifestyle/daily-calm", "Daily Calm"],
  ["/studio", "Creator studio"],
  ["/studio/draft", "Your lifestyle"],
  ["/moderation", "Moderation"],
  ["/unknown", "Nothing here"],
])("%s renders with the heading %s", async (url, expectedHeading) => {
  const backend = createFakeBackend();
  const app = await launchAppWithPlan(getBackendServices(backend));
  const moderator = await createModeratorClient(backend);
  await signInApp(app, backend, { email: moderator.user.email });
  await saveDraft(app, "draft", buildLifestyleContent());

  renderApp(app, url);

  expect(
    await screen.findByRole("heading", { name: expectedHeading }),
  ).toBeOnTheScreen();
});

test("two taps lead from Welcome to Home", async () => {
  renderApp(await launchTestApp());
  await pressButton("Continue offline");
  await pressButton("Quick Start");
  expect(await screen.findByText("0 of 23 done")).toBeOnTheScreen();
});

test("the native time picker sets the wake time", async () => {
  const pickedDate = new Date("2001-01-15T06:30Z");
  renderApp(await launchTestApp(), "/quiz");
  await screen.findByText("8 h in bed");

  if (Platform.OS === "android") {
    const openPicker = jest
      .spyOn(DateTimePickerAndroid, "open")
      .mockReturnValue();
    await pressButton("Wake time, 07:00");
    act(() => openPicker.mock.lastCall[0].onValueChange({}, pickedDate));
  } else {
    fireEvent(
      screen.UNSAFE_getAllByType(DateTimePicker)[0],
      "valueChange",
      {},
      pickedDate,
    );
  }

  expect(screen.getByText("7 h 30 min in bed")).toBeOnTheScreen();
});

test("a field error is announced to the screen reader", async () => {
  renderApp(await launchAppWithPlan(), "/habit/screen");
  fireEvent.changeText(await screen.findByLabelText("Check-ins a day"), "11");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Enter a whole number from 1 to 10.",
  );
});

test("a running countdown keeps the screen awake", async () => {
  const app = await launchAppWithPlan();
  const setKeepAwake = jest.spyOn(app.system, "setKeepAwake");
  renderApp(app, `/reminder/${TODAY}/movement.break.1`);
  await pressButton("Start");
  await pressButton("Pause");
  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});

if (Platform.OS === "android") {
  test("the system back button returns to the previous quiz step", async () => {
    const addBackListener = jest.spyOn(BackHandler, "addEventListener");
    renderApp(await launchTestApp(), "/quiz");
    await pressButton("Next");
    const [, handleBackPress] = addBackListener.mock.lastCall;
    act(() => handleBackPress());
    expect(screen.getByText("Step 1 of 8")).toBeOnTheScreen();
  });
}

test("the Store ignores a layout event for a row index that a search removed", async () => {
  renderApp(await launchAppWithPlan(), "/store");
  await screen.findByText("Daily Calm");
  const secondCell = screen.UNSAFE_getByProps({ index: 1 });
  const handleStaleLayout = secondCell.findByType("View").props.onLayout;

  fireEvent.changeText(
    screen.getByLabelText("Search lifestyles"),
    "Weekly Meal Prep",
  );

  const layoutEvent = { nativeEvent: { layout: { width: 350, height: 120 } } };
  expect(() => handleStaleLayout(layoutEvent)).not.toThrow();
});

test("the adoption sheet opens", async () => {
  renderApp(await launchAppWithPlan(), "/lifestyle/daily-calm");
  await pressButton("Adopt");
  expect(await screen.findByText("Confirm overlay")).toBeOnTheScreen();
});

test("a cold start from a notification opens its reminder", async () => {
  await renderFromNotification(DEFAULT_ACTION_IDENTIFIER);
  expect(
    await screen.findByRole("heading", { name: "Eating cutoff" }),
  ).toBeOnTheScreen();
});

test("a cold start from a notification's Done button stores the answer", async () => {
  await renderFromNotification("done");
  expect(await screen.findByText("1 of 23 done")).toBeOnTheScreen();
});

test("without a Billing service, the Paywall says that purchases are unavailable", async () => {
  renderApp(await launchAppWithPlan(), "/paywall");
  expect(
    await screen.findByText(/Purchases are unavailable/),
  ).toBeOnTheScreen();
});
