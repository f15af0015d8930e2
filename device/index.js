import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { clock } from "./clock.js";
import { files } from "./files.js";
import { createDeviceScheduler } from "./scheduler.js";
import { system } from "./system.js";
import TimePicker from "./TimePicker.js";
import { tokenStore } from "./tokenStore.js";

export const createDeviceServices = () => ({
  apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ""),
  scheduler: createDeviceScheduler(Notifications, Platform.OS, clock),
  clock,
  files,
  system,
  tokenStore,
  TimeControl: TimePicker,
});
