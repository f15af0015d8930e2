import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { FaultScreen } from "./components/shell/index.js";
import AppProvider from "./context/AppProvider.js";

preventAutoHideAsync();

const routes = require.context("./app", true, /\.js$/);

/** docs/architecture.md lists the services. An entry may draw `children` of its own over the app. */
export default function Root({ services, children }) {
  return (
    <AppProvider services={services} Fault={FaultScreen}>
      <ExpoRoot context={routes} />
      {children}
    </AppProvider>
  );
}
