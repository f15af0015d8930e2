import { useLocale } from "../../context/ThemeContext.js";
import { Button, Heading, Screen, Text } from "../ui/index.js";

/** Explains why there is nothing here, and leads on. */
export default function DeadEnd({ title, body, onBack, onHome, children }) {
  const { t } = useLocale();
  const footer = (
    <>
      <Button title={t("shell.goHome")} onPress={onHome} />
      {children}
    </>
  );
  return (
    <Screen onBack={onBack} footer={footer}>
      <Heading title={title ?? t("shell.notFoundTitle")} />
      <Text color="secondary">{body ?? t("shell.notFoundBody")}</Text>
    </Screen>
  );
}
