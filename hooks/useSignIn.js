import { router } from "expo-router";
import { useRef, useState } from "react";
import { askPermission } from "../actions/reminders.js";
import { enterAccount } from "../actions/signIn.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { errorText } from "../src/i18n/errorText.js";
import { planSummary } from "../src/i18n/habitText.js";
import { Code, Email } from "../utils/schemas/api.js";
import { parseOrRefuse } from "../utils/schemas/basics.js";
import { ask } from "./common/ask.js";
import { useExits } from "./common/useExits.js";
import { useTask } from "./common/useTask.js";

const FIELD_ERRORS = [
  "invalid_email",
  "invalid_code",
  "wrong_code",
  "code_expired",
];

function chooseSchedule(app, plans) {
  const locale = app.locale();
  const { t } = locale;
  return ask(app, {
    title: t("signIn.twoSchedules.title"),
    body: t("signIn.twoSchedules.body", {
      account: planSummary(plans.account, locale),
      phone: planSummary(plans.phone, locale),
    }),
    choices: [
      { title: t("signIn.twoSchedules.account"), value: "account" },
      {
        title: t("signIn.twoSchedules.phone"),
        value: "phone",
        kind: "outline",
      },
    ],
  });
}

export function useSignIn() {
  const app = useApp();
  const locale = useLocale();
  const exits = useExits();
  const expiredEmail = useStored(({ docs: { sync } }) =>
    sync.session === "expired" ? sync.owner.email : "",
  );
  const [email, setEmail] = useState(expiredEmail);
  const [code, setCode] = useState("");
  const [sentTo, setSentTo] = useState(null);
  const [error, setError] = useState(null);
  const [run, isBusy] = useTask(setError);
  // A code works once, so its session is kept in case a later step has to be tried again.
  const session = useRef(null);

  const attempt = (job) => {
    setError(null);
    return run(job);
  };
  const leaveBy = (exit) =>
    app.store.get().plan ? exit() : router.replace("/quiz");

  async function sendCode() {
    const address = parseOrRefuse(Email, email, "invalid_email");
    await app.api.requestCode(address, locale.language);
    if (sentTo) app.toast.set({ message: locale.t("signIn.resent") });
    session.current = null;
    setCode("");
    setSentTo(address);
  }

  async function verify() {
    session.current ??= await app.api.signIn(
      sentTo,
      parseOrRefuse(Code, code, "invalid_code"),
    );
    const { space } = app.store.get().device;
    if (
      !(await enterAccount(app, session.current, (plans) =>
        chooseSchedule(app, plans),
      ))
    )
      return;
    if (app.store.get().plan && app.permission.get() === "undetermined")
      askPermission(app).catch(app.report);
    // The screens behind this one may hold another owner's data.
    leaveBy(
      app.store.get().device.space === space ? exits.onBack : exits.onHome,
    );
  }

  const isFieldError = FIELD_ERRORS.includes(error?.code);
  return {
    t: locale.t,
    exits,
    hasExpired: expiredEmail !== "",
    email,
    code,
    sentTo: sentTo && locale.embed(sentTo),
    isBusy,
    fieldError: isFieldError && errorText(error, locale),
    problem: !isFieldError && error,
    setEmail,
    setCode,
    submit: () => attempt(sentTo ? verify : sendCode),
    resend: () => attempt(sendCode),
    changeAddress() {
      setError(null);
      setSentTo(null);
    },
    continueOffline: () => leaveBy(exits.onBack),
  };
}
