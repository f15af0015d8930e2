import "@expo/metro-runtime";
// Hermes does not implement Intl.PluralRules.
import "intl-pluralrules";
import { registerRootComponent } from "expo";
import { createDeviceServices } from "./device/index.js";
import Root from "./Root.js";

const services = createDeviceServices();

registerRootComponent(function Dotwell() {
  return <Root services={services} />;
});
