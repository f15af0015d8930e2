import { memo } from "react";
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
import { useTodaySummary } from "../../hooks/useTodaySummary.js";

// The header, rows and footer each subscribe to today's answers, so a tick does not re-render the list.

function TodaySummary({ onOpen, onToggle }) {
  const { summary, notices, offers, nextReminder, listHeading } =
    useTodaySummary();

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

function TodayRow({ slot, ...rowProps }) {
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

function DoneEarlier({ today, slots, onToggle }) {
  const { title, entries } = useDoneEarlier(today, slots);
  if (entries.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <EntryList entries={entries} onToggle={onToggle} />
    </>
  );
}

const TodayList = memo(function TodayList({ today, slots, ...handlers }) {
  return (
    <ReminderList
      slots={slots}
      header={<TodaySummary {...handlers} />}
      renderRow={(rowProps) => <TodayRow {...rowProps} {...handlers} />}
      footer={<DoneEarlier today={today} slots={slots} {...handlers} />}
    />
  );
});

export default function Home() {
  const { today, slots, handlers } = useHome();
  const list = <TodayList today={today} slots={slots} {...handlers} />;
  return <Screen isTab list={list} />;
}
