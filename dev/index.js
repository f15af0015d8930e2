import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import Root from "../Root.js";
import { createBrowserServices } from "./standIns/index.js";
import DevOverlay from "./tools/DevOverlay.js";

const services = createBrowserServices();

registerRootComponent(function DotwellInDevelopment() {
  return (
    <Root services={services}>
      <DevOverlay />
    </Root>
  );
});
