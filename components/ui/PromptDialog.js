import { useState } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { problemsIn } from "../../utils/schemas/basics.js";
import Button from "./Button.js";
import Dialog from "./Dialog.js";
import Problem from "./Problem.js";
import TextField from "./TextField.js";

/** Asks for one text that fits `schema`. If `onSubmit` fails, the dialog says why and keeps the text. */
export default function PromptDialog({
  field,
  initial = "",
  schema,
  action,
  onSubmit,
  children,
  ...dialog
}) {
  const locale = useLocale();
  const [text, setText] = useState(initial);
  const [outcome, setOutcome] = useState({});

  async function submit() {
    const [problem] = Object.values(problemsIn(schema, text));
    setOutcome({ problem, isBusy: !problem });
    if (!problem)
      await onSubmit(text.trim()).catch((error) => setOutcome({ error }));
  }

  return (
    <Dialog {...dialog}>
      {children}
      <TextField
        {...field}
        error={problemText(outcome.problem, locale)}
        value={text}
        onChange={setText}
      />
      <Problem error={outcome.error} />
      <Button {...action} disabled={outcome.isBusy} onPress={submit} />
    </Dialog>
  );
}
