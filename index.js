import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createDeviceServices } from "./device/index.js";
import Root from "./Root.js";

const services = createDeviceServices();

registerRootComponent(function Dotwell() {
  return <Root services={services} />;
});
