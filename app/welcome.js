import { LanguageChips } from "../components/settings/index.js";
import { Wordmark } from "../components/shell/index.js";
import { Button, Column, Line, Screen, Text } from "../components/ui/index.js";
import { useWelcome } from "../hooks/useWelcome.js";

export default function Welcome() {
  const { t, ...welcome } = useWelcome();
  const footer = (
    <>
      <Button
        title={t(
          welcome.isSignedIn ? "common.continue" : "welcome.continueOffline",
        )}
        onPress={welcome.openQuiz}
      />
      <Line wrap>
        {!welcome.isSignedIn && (
          <Button
            kind="outline"
            share
            title={t("account.signIn")}
            onPress={welcome.openSignIn}
          />
        )}
        <Button
          kind="outline"
          share
          title={t("backup.restore")}
          onPress={welcome.openBackup}
        />
      </Line>
      <Text variant="label" color="muted" centered>
        {t("welcome.trial")}
      </Text>
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="xl" style={{ marginVertical: "auto" }}>
        <Wordmark />
        <Text heading={1} variant="display">
          {t("welcome.headline")}
        </Text>
        <Text color="secondary">{t("welcome.pitch")}</Text>
        <LanguageChips onChange={welcome.chooseLanguage} />
      </Column>
    </Screen>
  );
}
