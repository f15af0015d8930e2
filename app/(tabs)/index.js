import {
  NextCard,
  OfferPreview,
  ReminderList,
  YearSummary,
} from "../../components/home/index.js";
import { EntryList } from "../../components/reminder/index.js";
import {
  Chip,
  Column,
  Line,
  Notice,
  Screen,
  SectionTitle,
  Text,
} from "../../components/ui/index.js";
import { useHome } from "../../hooks/useHome.js";

export default function Home() {
  const { t, offers, due, done, ...home } = useHome();
  const header = (
    <>
      <YearSummary {...home.summary} />
      {home.notices.map((notice) => (
        <Notice key={notice.title} role="status" {...notice} />
      ))}
      {offers.card && <Notice {...offers.card} />}
      {home.outlook && (
        <NextCard {...home.outlook} onOpen={home.open} onToggle={home.toggle} />
      )}
      <Line spread wrap>
        <Column>
          <SectionTitle title={t("home.reminders")} />
          <Text variant="label" color="muted">
            {due > 0
              ? t("home.doneCount", { done, due })
              : t("home.nothingDue")}
          </Text>
        </Column>
        <Chip icon="quiet" title={t("pause.title")} onPress={home.openPause} />
      </Line>
    </>
  );
  const footer = home.earlier.length > 0 && (
    <>
      <SectionTitle title={t("home.doneEarlier")} />
      <EntryList entries={home.earlier} onToggle={home.toggle} />
    </>
  );
  return (
    <>
      <Screen
        isTab
        list={
          <ReminderList
            header={header}
            footer={footer}
            rows={home.rows}
            onOpen={home.open}
            onToggle={home.toggle}
          />
        }
      />
      {offers.preview && <OfferPreview {...offers.preview} />}
    </>
  );
}
