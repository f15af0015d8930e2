import { useApp, useSignal, useStored } from "../../context/AppContext.js";
import { accessOf } from "../../utils/access/access.js";

export function useAccess() {
  const { entitlements, minute } = useApp();
  return accessOf(
    useStored(({ plan }) => plan.profile),
    useSignal(entitlements),
    useSignal(minute),
  );
}
