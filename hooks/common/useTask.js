import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useApp } from "../../context/AppContext.js";

/** Runs one job at a time, so a double tap acts once, and hands a failure to `onError` or the toast. */
export function useTask(onError) {
  const { report, toast } = useApp();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(job) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    toast.set(null);
    // Leaving a field is what makes it show its error.
    Keyboard.dismiss();
    try {
      await job();
    } catch (error) {
      (onError ?? report)(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return [run, isBusy];
}
