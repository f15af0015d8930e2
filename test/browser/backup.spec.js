import { readFileSync } from "node:fs";
import { launchAppWithHistory } from "../helpers/history.js";
import { expect, test } from "./support/fixtures.js";
import { selectBackupFile } from "./support/flows.js";
import {
  clickButton,
  clickRow,
  getDialog,
  getScreen,
} from "./support/locators.js";

const openBackupScreen = async (openPhone) =>
  openPhone({
    seedApp: await launchAppWithHistory({ dayCount: 100 }),
    path: "/backup",
  });

async function downloadFile(page, rowTitle) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickRow(page, rowTitle),
  ]);
  return readFileSync(await download.path());
}

test("an exported backup restores on a new phone after a preview", async ({
  openPhone,
}) => {
  const backupBytes = await downloadFile(
    await openBackupScreen(openPhone),
    "Export backup",
  );
  const page = await openPhone();
  await clickButton(page, "Restore backup");
  await selectBackupFile(page, backupBytes);
  await expect(getDialog(page)).toContainText(
    "Answers since 29 September 2026: 2,300",
  );
  await clickButton(page, "Restore");
  await expect(getScreen(page)).toContainText("Day 101 of 365");
});

test("a truncated backup is rejected with the cause", async ({ openPhone }) => {
  const page = await openBackupScreen(openPhone);
  const backupBytes = await downloadFile(page, "Export backup");
  await selectBackupFile(page, backupBytes.subarray(0, 500));
  await expect(page.getByRole("alert")).toContainText(
    "This backup is incomplete",
  );
});

test("history exports as CSV", async ({ openPhone }) => {
  const csvBytes = await downloadFile(
    await openBackupScreen(openPhone),
    "Export history as CSV",
  );
  expect(csvBytes.toString()).toContain("2026-09-29,07:00,Sleep,Wake up,");
});
