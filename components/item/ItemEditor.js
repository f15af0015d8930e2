import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { TextField } from "../ui/index.js";
import ChecklistEditor from "./ChecklistEditor.js";
import ItemTiming from "./ItemTiming.js";

/**
 * Edits a custom habit or a lifestyle's item. `onChange` takes a function of the item and keeps
 * its identity, so a keystroke redraws one field. `path` is where the item sits in `problems`.
 */
export default function ItemEditor({
  item,
  problems,
  path = "",
  onChange,
  children,
}) {
  const locale = useLocale();
  return (
    <>
      <TextField
        label={locale.t("item.name")}
        error={problemText(problems[`${path}title`], locale)}
        value={locale.text(item.title)}
        onChange={(title) => onChange((current) => ({ ...current, title }))}
      />
      <ItemTiming
        category={item.category}
        rule={item.rule}
        days={item.days}
        daysProblem={problems[`${path}days`]}
        onChange={onChange}
      />
      {children}
      <ChecklistEditor
        checklist={item.checklist}
        problems={problems}
        path={path}
        onChange={onChange}
      />
    </>
  );
}
