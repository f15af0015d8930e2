import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useApp } from "../../context/AppContext.js";
import { confirm } from "./ask.js";
import { useExits } from "./useExits.js";

/** Asks before an edited form is left, whichever way. Returns the function that leaves without asking. */
export function useLeaveGuard(isEdited) {
  const app = useApp();
  const navigation = useNavigation();
  const { onBack } = useExits();
  const mayLeave = useRef(false);

  usePreventRemove(isEdited, async ({ data }) => {
    if (mayLeave.current || (await confirm(app, "discard")))
      navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
    onBack();
  };
}
