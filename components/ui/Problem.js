import { useLocale } from "../../context/ThemeContext.js";
import { errorText } from "../../src/i18n/errorText.js";
import Notice from "./Notice.js";

/** What went wrong, if anything did, with a way to try again. */
export default function Problem({ error, onRetry }) {
  const locale = useLocale();
  if (!error) return null;
  const { t } = locale;
  const words =
    error.code === "offline"
      ? {
          icon: "offline",
          title: t("common.offline"),
          body: t("common.offlineHint"),
        }
      : { icon: "warning", body: errorText(error, locale) };
  return (
    <Notice
      role="alert"
      color="warning"
      {...words}
      actions={[onRetry && { title: t("common.retry"), onPress: onRetry }]}
    />
  );
}
