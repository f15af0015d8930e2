import { memo, useCallback } from "react";
import { StyleSheet } from "react-native";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { ruleAndDays } from "../../src/i18n/lifestyleText.js";
import { ItemEditor, OrderButtons } from "../item/index.js";
import { Card, Chip, Column, Icon, IconTile, Line, Row } from "../ui/index.js";

const Summary = memo(function Summary({
  id,
  name,
  category,
  subtitle,
  isInvalid,
  isOpen,
  index,
  isLast,
  canGrow,
  handlers,
}) {
  const { t, embed } = useLocale();
  return (
    <>
      <Row
        strong
        byUser
        aria-expanded={isOpen}
        color={isInvalid ? "danger" : "text"}
        leading={<IconTile icon={category} />}
        title={name}
        subtitle={subtitle}
        onPress={() => handlers.setOpenId(isOpen ? null : id)}
      >
        <Icon name={isOpen ? "collapse" : "expand"} color="muted" size={18} />
      </Row>
      {isOpen && (
        <Line spread wrap style={styles.tools}>
          <Chip
            icon="copy"
            title={t("studio.duplicate")}
            disabled={!canGrow}
            onPress={() => handlers.duplicate(index)}
          />
          <OrderButtons
            name={name}
            index={index}
            isLast={isLast}
            changeList={handlers.changeList}
            onRemove={() => handlers.remove(id, embed(name))}
          />
        </Line>
      )}
    </>
  );
});

export default memo(function DraftItem({
  item,
  problems,
  onLayout,
  ...summaryProps
}) {
  const locale = useLocale();
  const { t } = locale;
  const { id } = item;
  const { changeList } = summaryProps.handlers;
  const path = `items.${summaryProps.index}.`;
  const isInvalid = Object.keys(problems).some((each) => each.startsWith(path));
  const changeItem = useCallback(
    (change) =>
      changeList((items) =>
        items.map((each) => (each.id === id ? change(each) : each)),
      ),
    [changeList, id],
  );
  return (
    <Card flush testID="draft-item" onLayout={(event) => onLayout(id, event)}>
      <Summary
        {...summaryProps}
        id={id}
        name={item.title.trim() || t("studio.untitled")}
        category={item.category}
        subtitle={
          isInvalid && !summaryProps.isOpen
            ? t("studio.needsAttention")
            : ruleAndDays(item, locale)
        }
        isInvalid={isInvalid}
      />
      {summaryProps.isOpen && (
        <Column gap="lg" style={styles.editor}>
          <ItemEditor
            item={item}
            problems={problems}
            path={path}
            onChange={changeItem}
          />
        </Column>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  tools: { paddingHorizontal: SPACE.md },
  editor: { padding: SPACE.md },
});
