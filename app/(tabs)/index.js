import {
  NextCard,
  OfferPreview,
  ReminderList,
  ReminderListHeading,
  YearSummary,
} from "../../components/home/index.js";
import { EntryList, ReminderRow } from "../../components/reminder/index.js";
import { Notice, Screen, SectionTitle } from "../../components/ui/index.js";
import { useDoneEarlier, useHome, useSlotStatus } from "../../hooks/useHome.js";
import { useHomeHeader } from "../../hooks/useHomeHeader.js";

// The header, rows and footer each subscribe to today's answers, so a tick does not re-render the list.

function HomeHeader({ onOpen, onToggle }) {
  const { summary, notices, offers, nextReminder, listHeading } =
    useHomeHeader();

  return (
    <>
      <YearSummary {...summary} />
      {notices.map((notice) => (
        <Notice key={notice.title} role="status" {...notice} />
      ))}
      {offers.card && <Notice {...offers.card} />}
      {offers.preview && <OfferPreview {...offers.preview} />}
      {nextReminder && (
        <NextCard {...nextReminder} onOpen={onOpen} onToggle={onToggle} />
      )}
      <ReminderListHeading {...listHeading} />
    </>
  );
}

function HomeRow({ slot, ...rowProps }) {
  const { status, note } = useSlotStatus(slot);
  return (
    <ReminderRow
      testID="reminder-row"
      slot={slot}
      status={status}
      note={note}
      {...rowProps}
    />
  );
}

function HomeFooter({ today, slots, onToggle }) {
  const { title, entries } = useDoneEarlier(today, slots);
  if (entries.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <EntryList entries={entries} onToggle={onToggle} />
    </>
  );
}

export default function Home() {
  const { today, slots, handlers } = useHome();
  const list = (
    <ReminderList
      slots={slots}
      header={<HomeHeader {...handlers} />}
      renderRow={(rowProps) => <HomeRow {...rowProps} {...handlers} />}
      footer={<HomeFooter today={today} slots={slots} {...handlers} />}
    />
  );

  return <Screen isTab list={list} />;
}
