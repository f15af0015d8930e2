import {
  launchAppWithHistory,
  launchAppWithTuneUp,
} from "../helpers/history.js";
import { launchAppWithPlan } from "../helpers/testApp.js";
import { expect, test } from "./support/fixtures.js";
import { WITH_DEV_TOOLS, fireNextReminder } from "./support/flows.js";
import {
  clickButton,
  clickRow,
  getDialog,
  getReminderRows,
  getScreen,
} from "./support/locators.js";

const DONE = { status: "done" };

/** Ten complete days, except 5 January, which is one Done short at 18 of 23. */
async function openProgressWithPartialDay(openPhone) {
  const chooseAnswer = ({ role, position }, date) =>
    date === "2027-01-05" && role === "refill" && position <= 5 ? null : DONE;
  const page = await openPhone({
    seedApp: await launchAppWithHistory({ dayCount: 10, chooseAnswer }),
  });
  await page.getByTestId("year-grid").click();
  return page;
}

const openHomeWithTuneUp = async (openPhone) =>
  openPhone({ seedApp: await launchAppWithTuneUp() });

test("quiet skips the reminders in its period", async ({ openPhone }) => {
  const page = await openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
  });
  await clickButton(page, "Quiet or pause");
  await clickButton(page, "2 h");
  await expect(getScreen(page)).toContainText("Quiet until 08:00");
  await expect(await fireNextReminder(page)).toContainText("Check-in starts");
});

test("a pause ends with a notice on the next morning", async ({
  openPhone,
}) => {
  const page = await openPhone({
    ...WITH_DEV_TOOLS,
    seedApp: await launchAppWithPlan(),
  });
  await clickButton(page, "Quiet or pause");
  await clickRow(page, /Thursday,? 7 January/);
  await clickRow(page, "11 January");
  await clickButton(page, "Pause for 5 days");
  await expect(getScreen(page)).toContainText(/Paused through Mon,? 11 Jan/);
  await expect(await fireNextReminder(page)).toContainText(
    "Your pause has ended",
  );
});

test("Progress shows the current and best streak", async ({ openPhone }) => {
  const page = await openProgressWithPartialDay(openPhone);
  await expect(page.getByTestId("current-streak")).toContainText("1 day");
  await expect(page.getByTestId("best-streak")).toContainText("8 days");
});

test("a chart bar has a text equivalent", async ({ openPhone }) => {
  const page = await openProgressWithPartialDay(openPhone);
  await expect(
    page.getByTestId("chart-bar").filter({ hasText: "Hydration" }),
  ).toContainText("92% · 55 of 60 done");
});

test("Progress pages to an earlier year", async ({ openPhone }) => {
  const seedApp = await launchAppWithHistory({
    dayCount: 400,
    chooseAnswer: () => DONE,
  });
  const page = await openPhone({ seedApp, path: "/progress" });
  await clickButton(page, "Previous year");
  await expect(page.getByTestId("progress-grid")).toHaveAccessibleName(
    /Complete days: 365/,
  );
});

test("a forgotten tick repairs the streak", async ({ openPhone }) => {
  const page = await openProgressWithPartialDay(openPhone);
  await clickRow(page, "5 January");
  await page.getByRole("checkbox", { name: "Refill 1" }).click();
  await clickButton(page, "Back");
  await expect(page.getByTestId("current-streak")).toContainText("10 days");
});

test("marking a past day as paused keeps the streak", async ({ openPhone }) => {
  const page = await openProgressWithPartialDay(openPhone);
  await clickRow(page, "5 January");
  await page.getByRole("switch", { name: "Paused day" }).click();
  await clickButton(page, "Back");
  await expect(page.getByTestId("current-streak")).toContainText("9 days");
});

test("a tune-up shows its evidence", async ({ openPhone }) => {
  const page = await openHomeWithTuneUp(openPhone);
  await expect(getScreen(page)).toContainText(
    "Movement break at 10:00: you did 0 of the last 14",
  );
});

test("a tune-up can be applied from its preview", async ({ openPhone }) => {
  const page = await openHomeWithTuneUp(openPhone);
  await clickButton(page, "Preview");
  await clickButton(getDialog(page), "Apply");
  await expect(getReminderRows(page)).toHaveCount(22);
});

test("a tune-up applied with one tap can be undone", async ({ openPhone }) => {
  const page = await openHomeWithTuneUp(openPhone);
  await clickButton(page, "Apply");
  await expect(getReminderRows(page)).toHaveCount(22);
  await clickButton(page, "Undo");
  await expect(getReminderRows(page)).toHaveCount(23);
});

test("a dismissed tune-up leaves the plan unchanged", async ({ openPhone }) => {
  const page = await openHomeWithTuneUp(openPhone);
  await clickButton(page, "No thanks");
  await expect(page.getByText("A small tune-up?")).toBeHidden();
  await expect(getReminderRows(page)).toHaveCount(23);
});

test("after three days away, Home offers a lighter plan", async ({
  openPhone,
}) => {
  const page = await openPhone({
    seedApp: await launchAppWithPlan(),
    localTime: "2027-01-11T06:00",
  });
  await clickButton(page, "See a lighter plan");
  await clickButton(page, "Apply");
  await expect(getReminderRows(page)).toHaveCount(17);
  await expect(page.getByText("Welcome back")).toBeHidden();
});
