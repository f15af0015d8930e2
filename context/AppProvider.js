import { loadAsync } from "expo-font";
import { uuid } from "expo-modules-core";
import { hide as hideSplash } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { setDamagedAside } from "../actions/recovery.js";
import { FONT_FILES } from "../src/design/fontFiles.js";
import { disk } from "../storage/disk.js";
import { AppContext } from "./AppContext.js";
import { createApp } from "./createApp.js";
import { launch } from "./launch.js";
import { startListeners } from "./listeners/index.js";
import LookProvider from "./LookProvider.js";

const PLATFORM = {
  disk,
  makeId: () => uuid.v4(),
  fetch: (...request) => fetch(...request),
};

/** Opens the store, then shows its children, or `Fault` if the store will not open. */
export default function AppProvider({ services, Fault, children }) {
  const [app] = useState(() => createApp({ ...PLATFORM, ...services }));
  const [outcome, setOutcome] = useState(null);
  const isOpen = outcome?.fault === null;

  useEffect(() => {
    // The system's font will do if ours cannot be read.
    const fonts = loadAsync(FONT_FILES).catch(() => {});
    Promise.all([launch(app), fonts]).then(([fault]) => {
      setOutcome({ fault });
      hideSplash();
    });
  }, [app]);

  useEffect(() => (isOpen ? startListeners(app) : undefined), [app, isOpen]);

  if (!outcome) return null;

  const retry = async () => setOutcome({ fault: await launch(app) });
  // Whatever goes wrong here, the next launch meets and shows.
  const setAside = () =>
    setDamagedAside(app, outcome.fault.details.name).then(retry, retry);

  return (
    <AppContext value={app}>
      <LookProvider>
        {isOpen ? (
          children
        ) : (
          <Fault error={outcome.fault} retry={retry} setAside={setAside} />
        )}
      </LookProvider>
    </AppContext>
  );
}
