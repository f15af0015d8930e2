import {
  Button,
  Chip,
  Dialog,
  Labelled,
  Line,
  Segmented,
  Text,
} from "../../components/ui/index.js";
import { HOUR_MS, MINUTE_MS } from "../../utils/time/minutes.js";
import { turnKnobs } from "../standIns/knobs.js";
import { useDevTools } from "./useDevTools.js";

const CLOCK_STEPS = {
  "+10 min": 10 * MINUTE_MS,
  "+1 hour": HOUR_MS,
  "+1 day": 24 * HOUR_MS,
  "+32 days": 32 * 24 * HOUR_MS,
};
const TRIAL_AGES = { Today: 0, "13 days ago": 13, "15 days ago": 15 };

const chipsFor = (values, onPress) =>
  Object.entries(values).map(([title, value]) => (
    <Chip key={title} title={title} onPress={() => onPress(value)} />
  ));

export default function DevTools({ onClose }) {
  const { inbox, pending, trialStart, ...tools } = useDevTools();
  const thenClose = (job) => async () => {
    await job();
    onClose();
  };
  return (
    <Dialog title="Dev tools" cancelTitle="Close" onCancel={onClose}>
      <Labelled label={`Clock: ${tools.clockText}`}>
        <Button
          compact
          title="Jump to next reminder"
          onPress={thenClose(tools.jumpToNextReminder)}
        />
        <Line gap="sm" wrap>
          {chipsFor(
            { ...CLOCK_STEPS, "Real time": -tools.clockOffsetMs },
            tools.moveClock,
          )}
        </Line>
      </Labelled>
      <Segmented
        label="Notification permission"
        options={["granted", "denied", "undetermined"]}
        nameOf={String}
        value={tools.permission}
        onChange={tools.setPermission}
      />
      <Segmented
        label="Purchase outcome"
        options={["succeed", "cancel", "fail"]}
        nameOf={String}
        value={tools.purchaseOutcome}
        onChange={(purchaseOutcome) => turnKnobs({ purchaseOutcome })}
      />
      <Chip
        title="Forget purchases, as a reinstall would"
        onPress={tools.forgetPurchases}
      />
      {trialStart && (
        <Labelled label={`Trial start: ${trialStart}`}>
          <Line gap="sm" wrap>
            {chipsFor(TRIAL_AGES, tools.startTrial)}
          </Line>
        </Labelled>
      )}
      <Labelled label="Inbox">
        {inbox.data?.map(({ to, code }, index) => (
          <Text
            key={index}
            selectable
            testID="inbox-mail"
            variant="label"
          >{`${to}: ${code}`}</Text>
        ))}
        <Chip
          title={
            inbox.error
              ? "The dev server did not answer. Retry"
              : "Check for mail"
          }
          onPress={inbox.reload}
        />
      </Labelled>
      <Button
        kind="outline"
        compact
        title="Hide the dev tools button"
        onPress={thenClose(() => turnKnobs({ showsTools: false }))}
      />
      <details>
        <summary>
          <Text>{`Pending reminders: ${pending.length}`}</Text>
        </summary>
        {pending.map(({ id, when, title, body }) => (
          <Text
            key={id}
            testID="pending-reminder"
            variant="label"
            color="secondary"
            style={{ display: "flex", paddingTop: 4 }}
          >{`${when} · ${title} · ${body}`}</Text>
        ))}
      </details>
    </Dialog>
  );
}
