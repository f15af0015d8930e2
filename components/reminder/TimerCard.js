import { useLocale } from "../../context/ThemeContext.js";
import { Card, Meter, Text } from "../ui/index.js";

export default function TimerCard({ caption, leftMs, totalMs, children }) {
  return (
    <Card style={{ alignItems: "center" }}>
      <Text color="secondary" centered>
        {caption}
      </Text>
      <Text role="timer" variant="timer" centered>
        {useLocale().format.countdown(leftMs)}
      </Text>
      <Meter share={1 - leftMs / totalMs} />
      {children}
    </Card>
  );
}
