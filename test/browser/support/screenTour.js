// Visits every screen and dialog in one language, and calls `inspectScreen(page, screenName)` on each.
import { adoptLifestyle } from "../../../actions/lifestyles.js";
import { setLanguage } from "../../../actions/preferences.js";
import { enterAccount } from "../../../actions/signIn.js";
import { saveDraft } from "../../../actions/studio.js";
import { TEMPLATES } from "../../../constants/templates/index.js";
import { CATALOGUES } from "../../../src/i18n/catalogues.js";
import { getBackendServices } from "../../helpers/accounts.js";
import { buildLifestyleContent } from "../../helpers/builders.js";
import {
  launchAppWithHistory,
  launchAppWithTuneUp,
} from "../../helpers/history.js";
import { answerFirstSlots, launchAppWithPlan } from "../../helpers/testApp.js";
import { TODAY } from "../../helpers/time.js";
import { API_URL } from "./addresses.js";
import { createUniqueEmail, devBackend } from "./devBackend.js";
import {
  clickButton,
  clickRow,
  getDialog,
  getField,
  getHeading,
  getLifestyleCards,
  openTab,
  selectOption,
} from "./locators.js";

const BROWSER_LOCALES = { en: "en-GB", ar: "ar-EG", fr: "fr-FR", es: "es-ES" };

const PATHS_BY_SCREEN = {
  home: "/",
  reminder: `/reminder/${TODAY}/movement.break.2`,
  "past-reminder": "/reminder/2027-01-05/sleep.wake.1",
  habits: "/habits",
  sleep: "/habit/sleep",
  hydration: "/habit/hydration",
  movement: "/habit/movement",
  screen: "/habit/screen",
  nutrition: "/habit/nutrition",
  "custom-habit": "/habit/daily-calm_first-breaths",
  settings: "/settings",
  "wind-down": "/wind-down",
  pause: "/pause",
  progress: "/progress",
  day: "/day/2027-01-05",
  backup: "/backup",
  about: "/about",
  privacy: "/legal/privacy",
  "signed-out": "/account",
  paywall: "/paywall",
  "not-found": "/unknown",
};

async function visitOnboarding({ openPhone, inspectScreen, catalogue }) {
  const page = await openPhone();
  await getHeading(page, catalogue.welcome.headline).waitFor();
  await inspectScreen(page, "welcome");

  await clickButton(page, catalogue.account.signIn);
  await getField(page, catalogue.signIn.email).fill(createUniqueEmail());
  await inspectScreen(page, "sign-in");
  await clickButton(page, catalogue.signIn.sendCode);
  await getHeading(page, catalogue.signIn.checkMail).waitFor();
  await inspectScreen(page, "sign-in-code");

  await clickButton(page, catalogue.welcome.continueOffline);
  for (const [stepName, { title }] of Object.entries(catalogue.quiz.steps)) {
    if (stepName !== "hours") await clickButton(page, catalogue.quiz.next);
    await getHeading(page, title).waitFor();
    await inspectScreen(page, `quiz-${stepName}`);
  }
}

async function visitStore(page, { inspectScreen, catalogue }) {
  await page.goto("/store");
  await getLifestyleCards(page, "Deep Work Days").waitFor();
  await inspectScreen(page, "store");

  await page.goto("/lifestyle/sample-2");
  await getHeading(page, "Desk Posture Reset").waitFor();
  await inspectScreen(page, "paid-lifestyle");
  await clickButton(page, catalogue.confirm.block.action);
  await getDialog(page).waitFor();
  await inspectScreen(page, "confirmation");

  await page.goto("/lifestyle/morning-runner");
  await page.getByRole("button", { expanded: false }).first().click();
  await inspectScreen(page, "lifestyle");
  await clickButton(page, catalogue.lifestyle.adopt);
  await selectOption(page, catalogue.adopt.modes.replace.hint);
  await inspectScreen(page, "adoption");
}

async function visitStudio(page, { inspectScreen }) {
  await page.goto("/studio");
  await page.getByText("Slow Sundays").waitFor();
  await inspectScreen(page, "studio");
  await clickRow(page, "Slow Sundays");
  await clickRow(page, "Stretch");
  await inspectScreen(page, "draft");
}

async function visitMemberScreens(tour) {
  const seedApp = await launchAppWithHistory({ dayCount: 137 });
  await adoptLifestyle(seedApp, TEMPLATES[1], { mode: "overlay" });
  await answerFirstSlots(seedApp, 3);
  await saveDraft(seedApp, "draft", buildLifestyleContent());
  await setLanguage(seedApp, tour.language);
  const page = await tour.openPhone({ seedApp, localTime: `${TODAY}T09:50` });

  for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
    await page.goto(path);
    await page.getByRole("heading", { level: 1 }).waitFor();
    await tour.inspectScreen(page, screenName);
  }
  await visitStore(page, tour);
  await visitStudio(page, tour);

  await page.goto(`${API_URL}/l/morning-runner`);
  await tour.inspectScreen(page, "share-page");
}

async function visitTuneUp({ openPhone, inspectScreen, catalogue, language }) {
  const seedApp = await launchAppWithTuneUp();
  await setLanguage(seedApp, language);
  const page = await openPhone({ seedApp });

  await page.getByText(catalogue.tuneUp.title).waitFor();
  await inspectScreen(page, "tune-up");
  await clickButton(page, catalogue.tuneUp.preview);
  await getDialog(page).waitFor();
  await inspectScreen(page, "tune-up-preview");
}

async function visitModeratorScreens({
  openPhone,
  inspectScreen,
  catalogue,
  language,
}) {
  const seedApp = await launchAppWithPlan(getBackendServices(devBackend));
  await enterAccount(seedApp, JSON.parse(process.env.MODERATOR_SESSION));
  await saveDraft(seedApp, "draft", buildLifestyleContent());
  // Device only, since other tests share this account's profile.
  await seedApp.store.updateDevice({ language });
  const page = await openPhone({ seedApp });

  await openTab(page, catalogue.tabs.account);
  await inspectScreen(page, "account");
  await clickButton(page, catalogue.moderation.title);
  await selectOption(page, catalogue.moderation.views.recent);
  await page.getByTestId("moderation-case").first().waitFor();
  await inspectScreen(page, "moderation");

  await page.goto("/studio/draft");
  await clickButton(page, catalogue.studio.publish);
  await getDialog(page).waitFor();
  await inspectScreen(page, "publish");
}

export async function visitAllScreens(
  openPhone,
  { language, ...contextOptions },
  inspectScreen,
) {
  const tour = {
    language,
    catalogue: CATALOGUES[language],
    inspectScreen,
    openPhone: (options) =>
      openPhone({
        locale: BROWSER_LOCALES[language],
        ...contextOptions,
        ...options,
      }),
  };
  await visitOnboarding(tour);
  await visitMemberScreens(tour);
  await visitTuneUp(tour);
  await visitModeratorScreens(tour);
}
