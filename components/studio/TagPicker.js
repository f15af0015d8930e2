import { memo, useState } from "react";
import { COMMON_TAGS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { tagName, tagsTypedIn } from "../../src/i18n/lifestyleText.js";
import { toggled, unique } from "../../utils/common/collections.js";
import { Button, Chip, Input, Labelled, Line } from "../ui/index.js";

export default memo(function TagPicker({ tags, problem, change }) {
  const locale = useLocale();
  const { t } = locale;
  const [typed, setTyped] = useState("");
  const changeTags = (edit) =>
    change((content) => ({ ...content, tags: edit(content.tags) }));

  function addTyped() {
    if (typed === "") return;
    changeTags((current) =>
      unique([...current, ...tagsTypedIn(typed, locale)]),
    );
    setTyped("");
  }

  return (
    <Labelled label={t("studio.tags")} error={problemText(problem, locale)}>
      <Line role="group" aria-label={t("studio.tags")} gap="sm" wrap>
        {unique([...COMMON_TAGS, ...tags]).map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            title={tagName(tag, locale)}
            checked={tags.includes(tag)}
            onPress={() => changeTags((current) => toggled(current, tag))}
          />
        ))}
      </Line>
      <Line gap="sm">
        <Input
          label={t("studio.ownTag")}
          placeholder={t("studio.ownTag")}
          autoCapitalize="none"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={addTyped}
          onBlur={addTyped}
          style={{ flex: 1, minWidth: 0 }}
        />
        <Button
          kind="outline"
          compact
          title={t("studio.addTag")}
          onPress={addTyped}
        />
      </Line>
    </Labelled>
  );
});
