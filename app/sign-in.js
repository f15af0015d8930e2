import {
  Button,
  Heading,
  Line,
  Notice,
  Problem,
  Screen,
  TextField,
} from "../components/ui/index.js";
import { useSignIn } from "../hooks/useSignIn.js";

export default function SignIn() {
  const { t, exits, sentTo, submit, ...signIn } = useSignIn();
  const field = {
    error: signIn.fieldError,
    autoCapitalize: "none",
    autoCorrect: false,
    autoFocus: true,
    returnKeyType: "done",
    onSubmitEditing: submit,
  };
  const footer = (
    <>
      <Button
        title={t(sentTo ? "account.signIn" : "signIn.sendCode")}
        disabled={signIn.isBusy}
        onPress={submit}
      />
      <Button
        kind="plain"
        title={t("welcome.continueOffline")}
        onPress={signIn.continueOffline}
      />
    </>
  );
  return (
    <Screen onBack={exits.onBack} footer={footer}>
      {sentTo ? (
        <>
          <Heading
            title={t("signIn.checkMail")}
            subtitle={t("signIn.sentTo", { email: sentTo })}
          />
          <TextField
            key="code"
            {...field}
            label={t("signIn.code")}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={signIn.code}
            onChange={signIn.setCode}
          />
          <Line wrap>
            <Button
              kind="outline"
              compact
              share
              title={t("signIn.resend")}
              onPress={signIn.resend}
            />
            <Button
              kind="outline"
              compact
              share
              title={t("signIn.changeAddress")}
              onPress={signIn.changeAddress}
            />
          </Line>
        </>
      ) : (
        <>
          <Heading title={t("account.signIn")} subtitle={t("signIn.pitch")} />
          {signIn.hasExpired && <Notice body={t("errors.unauthorized")} />}
          <TextField
            key="email"
            {...field}
            label={t("signIn.email")}
            inputMode="email"
            autoComplete="email"
            value={signIn.email}
            onChange={signIn.setEmail}
          />
        </>
      )}
      <Problem error={signIn.problem} onRetry={submit} />
    </Screen>
  );
}
