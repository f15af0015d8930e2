import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { clock } from "./clock.js";
import { files } from "./files.js";
import { createDeviceScheduler } from "./scheduler.js";
import { system } from "./system.js";
import TimePicker from "./TimePicker.js";
import { tokenStore } from "./tokenStore.js";

export function createDeviceServices() {
  const scheduler = createDeviceScheduler(Notifications, Platform.OS, clock);
  // The user can change the exact-alarm permission whenever the app is in the background.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") scheduler.invalidateAlarms();
  });

  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, ""),
    scheduler,
    clock,
    files,
    system,
    tokenStore,
    TimeControl: TimePicker,
  };
}
