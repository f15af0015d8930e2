import { useState } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { tagName } from "../../src/i18n/lifestyleText.js";
import {
  isWithinReminderHours,
  usualFrame,
} from "../../utils/schedule/frame.js";
import { minuteOfRule } from "../../utils/schedule/habitRules.js";
import {
  Column,
  Group,
  Heading,
  Icon,
  IconTile,
  Row,
  Text,
} from "../ui/index.js";
import { lifestyleTile } from "./lifestyleTile.js";

function ItemRow({
  item: { category, title, days, checklist, minute, isDropped },
}) {
  const { t, format, text } = useLocale();
  const timing = `${format.time(minute)} · ${format.weekdays(days)}`;
  const [isOpen, setIsOpen] = useState(false);
  const row = {
    strong: true,
    byUser: true,
    leading: <IconTile icon={category} />,
    title: text(title),
    subtitle: isDropped ? `${timing}\n${t("adopt.dropped")}` : timing,
  };
  if (!checklist) return <Row {...row} />;
  return (
    <>
      <Row {...row} aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Icon name={isOpen ? "collapse" : "expand"} color="muted" size={18} />
      </Row>
      {isOpen && (
        <Column gap="sm" style={{ padding: SPACE.lg, paddingTop: 0 }}>
          {checklist.steps.map((step, index) => (
            <Text key={step.id} color="secondary" byUser>
              {`${index + 1}. ${text(step.text)}${step.durationSec ? ` (${format.seconds(step.durationSec)})` : ""}`}
            </Text>
          ))}
        </Column>
      )}
    </>
  );
}

/** A lifestyle as an adopter sees it, with its items at the times that `profile` gives them. */
export default function LifestyleOverview({
  lifestyle,
  price,
  profile,
  children,
}) {
  const locale = useLocale();
  const { t, text, embed } = locale;
  const { title, description, creator, tags, adoptCount } = lifestyle;
  const items = lifestyle.items
    .map((item) => {
      const frame = usualFrame(profile, item.days);
      const minute = minuteOfRule(frame, item.rule);
      return {
        ...item,
        minute,
        isDropped: !isWithinReminderHours(frame, minute),
      };
    })
    .sort((first, second) => first.minute - second.minute);
  const details = [
    price,
    ...tags.map((tag) => embed(tagName(tag, locale))),
    ...(adoptCount > 0 ? [t("store.adoptions", { count: adoptCount })] : []),
  ];
  return (
    <>
      <Heading
        tile={lifestyleTile(lifestyle)}
        overline={embed(creator.name)}
        title={text(title)}
        byUser
      />
      <Text variant="label">{details.join(" · ")}</Text>
      {text(description) !== "" && (
        <Text color="secondary" byUser>
          {text(description)}
        </Text>
      )}
      {children}
      <Group title={t("lifestyle.atYourTimes")}>
        {items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
      </Group>
    </>
  );
}
