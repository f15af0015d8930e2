import { memo } from "react";
import { COUNTS } from "../../constants/limits.js";
import { PRICE_TIERS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { priceText } from "../../src/i18n/lifestyleText.js";
import {
  Button,
  FieldError,
  SectionTitle,
  Segmented,
  TextField,
} from "../ui/index.js";
import DraftItem from "./DraftItem.js";
import TagPicker from "./TagPicker.js";

const ContentField = memo(function ContentField({
  name,
  problem,
  change,
  ...props
}) {
  const locale = useLocale();
  return (
    <TextField
      {...props}
      label={locale.t(`studio.fields.${name}`)}
      error={problemText(problem, locale)}
      onChange={(text) => change((content) => ({ ...content, [name]: text }))}
    />
  );
});

const PriceChoice = memo(function PriceChoice({ value, products, change }) {
  const locale = useLocale();
  const tiers = PRICE_TIERS.filter(
    (tier) => tier === value || products.some(({ id }) => id === tier),
  );
  return (
    <Segmented
      label={locale.t("studio.price")}
      options={[null, ...tiers]}
      nameOf={(priceTier) => priceText({ priceTier }, products, locale)}
      value={value}
      onChange={(priceTier) => change((content) => ({ ...content, priceTier }))}
    />
  );
});

export default function DraftForm({
  content,
  problems,
  products,
  change,
  openId,
  handlers,
  onItemLayout,
}) {
  const locale = useLocale();
  const { t } = locale;
  const { items } = content;
  const canGrow = items.length < COUNTS.items.max;
  return (
    <>
      <ContentField
        name="title"
        value={content.title}
        problem={problems.title}
        change={change}
      />
      <ContentField
        name="description"
        multiline
        value={content.description}
        problem={problems.description}
        change={change}
      />
      <SectionTitle
        title={t("studio.items")}
        note={t("studio.itemCount", {
          used: items.length,
          max: COUNTS.items.max,
        })}
      />
      <FieldError message={problemText(problems.items, locale)} />
      {items.map((item, index) => (
        <DraftItem
          key={item.id}
          item={item}
          index={index}
          isLast={index === items.length - 1}
          isOpen={item.id === openId}
          canGrow={canGrow}
          problems={problems}
          handlers={handlers}
          onLayout={onItemLayout}
        />
      ))}
      {canGrow && (
        <Button
          kind="outline"
          icon="add"
          title={t("studio.addItem")}
          onPress={handlers.add}
        />
      )}
      <TagPicker
        tags={content.tags}
        problem={
          Object.entries(problems).find(([path]) =>
            path.startsWith("tags"),
          )?.[1]
        }
        change={change}
      />
      <PriceChoice
        value={content.priceTier}
        products={products}
        change={change}
      />
    </>
  );
}
