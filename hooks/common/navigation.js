import { router } from "expo-router";

export const goTo = (href) => () => router.navigate(href);

export const reminderHref = ({ date, slotId }) =>
  `/reminder/${encodeURIComponent(date)}/${encodeURIComponent(slotId)}`;
