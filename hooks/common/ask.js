/**
 * Asks in the app's own dialog. `choices` are { title, value, kind }. Gives the chosen
 * value, true for a choice that has none, or null if the user cancels.
 */
export function ask({ question }, wording) {
  question.get()?.answer(null);
  return new Promise((resolve) => {
    function answer(value = true) {
      question.set(null);
      resolve(value);
    }
    question.set({ ...wording, answer });
  });
}

/** Asks with the `title`, `body` and `action` that the catalogues hold under `confirm.<name>`. */
export function confirm(app, name, { kind = "danger", ...words } = {}) {
  const say = (part) => app.locale().t(`confirm.${name}.${part}`, words);
  return ask(app, {
    title: say("title"),
    body: say("body"),
    choices: [{ title: say("action"), kind }],
  });
}
