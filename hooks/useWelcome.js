import { setLanguage } from "../actions/preferences.js";
import { useApp, useStored } from "../context/AppContext.js";
import { useLocale } from "../context/ThemeContext.js";
import { goTo } from "./common/navigation.js";

export function useWelcome() {
  const app = useApp();
  return {
    t: useLocale().t,
    isSignedIn: useStored(({ docs }) => docs.sync.session === "active"),
    chooseLanguage: (language) => setLanguage(app, language).catch(app.report),
    openQuiz: goTo("/quiz"),
    openSignIn: goTo("/sign-in"),
    openBackup: goTo("/backup"),
  };
}
