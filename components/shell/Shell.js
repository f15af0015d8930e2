import {
  DarkTheme,
  DefaultTheme,
  LocaleProvider,
  ThemeProvider,
} from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useMemo } from "react";
import {
  ToastContext,
  useLocale,
  useTheme,
} from "../../context/ThemeContext.js";
import { Button, Dialog, Direction } from "../ui/index.js";

function Question({ title, body, cancelTitle, choices, answer }) {
  return (
    <Dialog
      title={title}
      body={body}
      cancelTitle={cancelTitle}
      onCancel={() => answer(null)}
    >
      {choices.map(({ value, ...button }) => (
        <Button key={button.title} {...button} onPress={() => answer(value)} />
      ))}
    </Dialog>
  );
}

export default function Shell({ toast, question, children }) {
  const { scheme, colors } = useTheme();
  const { direction } = useLocale();
  const navigationTheme = useMemo(() => {
    const base = scheme === "dark" ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <LocaleProvider direction={direction}>
        <ToastContext value={toast}>
          <StatusBar style={scheme === "dark" ? "light" : "dark"} />
          <Direction>{children}</Direction>
          {question && <Question {...question} />}
        </ToastContext>
      </LocaleProvider>
    </ThemeProvider>
  );
}
