import { useCallback } from "react";
import { useApp } from "../../context/AppContext.js";
import { useLoaded } from "./useLoaded.js";

const NONE = [];

export function useProducts() {
  const { billing } = useApp();
  const { data = NONE, ...status } = useLoaded(
    useCallback(() => billing.getProducts(), [billing]),
  );
  return { products: data, ...status };
}
