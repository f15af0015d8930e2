import { SafeAreaProvider } from "react-native-safe-area-context";
import { useLocale } from "../../context/ThemeContext.js";
import { errorText } from "../../src/i18n/errorText.js";
import { Button, Direction, Heading, Screen, Text } from "../ui/index.js";

export default function FaultScreen({ error, retry, setAside }) {
  const locale = useLocale();
  const { t } = locale;
  const canSetAside = error.code === "storage_damaged";
  const footer = (
    <>
      <Button title={t("common.retry")} onPress={retry} />
      {canSetAside && (
        <Button
          kind="outline"
          title={t("confirm.setAside.action")}
          onPress={setAside}
        />
      )}
    </>
  );
  return (
    <SafeAreaProvider>
      <Direction>
        <Screen footer={footer}>
          <Heading title={t("shell.faultTitle")} tile={{ icon: "warning" }} />
          <Text role="alert" color="secondary">
            {errorText(error, locale)}
          </Text>
          {canSetAside && (
            <Text color="secondary">{t("confirm.setAside.body")}</Text>
          )}
        </Screen>
      </Direction>
    </SafeAreaProvider>
  );
}
