import { memo } from "react";
import { useLocale, useTheme } from "../../context/ThemeContext.js";
import { tagName } from "../../src/i18n/lifestyleText.js";
import {
  dailyItemCount,
  firstSentence,
} from "../../utils/lifestyles/content.js";
import { Card, Column, IconTile, Line, Text, Touchable } from "../ui/index.js";
import { lifestyleTile } from "./lifestyleTile.js";

export default memo(function LifestyleCard({ lifestyle, badge, onOpen }) {
  const locale = useLocale();
  const maxLineCount = useTheme().hasLargeText ? 12 : 4;
  const { t, text, embed } = locale;
  const {
    title,
    description,
    creator,
    tags,
    adoptCount,
    items,
    dailyItems = dailyItemCount(items),
  } = lifestyle;
  const details = [
    ...tags.map((tag) => embed(tagName(tag, locale))),
    ...(adoptCount > 0 ? [t("store.adoptions", { count: adoptCount })] : []),
  ];
  return (
    <Touchable testID="lifestyle-card" onPress={() => onOpen(lifestyle)}>
      <Card>
        <Line>
          <IconTile {...lifestyleTile(lifestyle)} large />
          <Column fill>
            <Line spread wrap gap="xs">
              <Text variant="strong" byUser>
                {text(title)}
              </Text>
              <Text variant="label">{badge}</Text>
            </Line>
            <Text
              variant="label"
              color="muted"
            >{`${embed(creator.name)} · ${t("store.dailyItems", { count: dailyItems })}`}</Text>
          </Column>
        </Line>
        {text(description) !== "" && (
          <Text color="secondary" byUser numberOfLines={maxLineCount}>
            {firstSentence(text(description))}
          </Text>
        )}
        {details.length > 0 && (
          <Text variant="label" color="muted">
            {details.join(" · ")}
          </Text>
        )}
      </Card>
    </Touchable>
  );
});
