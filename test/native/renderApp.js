import { renderRouter } from "expo-router/testing-library";
import { FaultScreen } from "../../components/shell/index.js";
import AppProvider from "../../context/AppProvider.js";
import TimePicker from "../../device/TimePicker.js";

/** Renders the real routes at `initialUrl`, on the services and storage of `testApp`. */
export function renderApp(testApp, initialUrl = "/") {
  const services = { ...testApp, TimeControl: TimePicker };

  function Providers({ children }) {
    return (
      <AppProvider services={services} Fault={FaultScreen}>
        {children}
      </AppProvider>
    );
  }
  return renderRouter("./app", { initialUrl, wrapper: Providers });
}
