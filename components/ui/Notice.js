import { StyleSheet } from "react-native";
import Button from "./Button.js";
import Card from "./Card.js";
import Column from "./Column.js";
import Icon from "./Icon.js";
import Line from "./Line.js";
import Text from "./Text.js";
import { useAnnouncement } from "./useAnnouncement.js";

/** A card that says something about the screen's state. `actions` are the props of its buttons. */
export default function Notice({
  icon = "info",
  color = "secondary",
  title,
  body,
  actions = [],
  ...props
}) {
  const buttons = actions.filter(Boolean);
  const isLiveRegion = props.role === "alert" || props.role === "status";
  useAnnouncement(isLiveRegion && (title ?? body));
  return (
    <Card {...props}>
      <Line style={styles.top}>
        <Icon name={icon} color={color} size={22} />
        <Column fill gap="xs">
          {title && <Text variant="strong">{title}</Text>}
          {body && <Text color="secondary">{body}</Text>}
        </Column>
      </Line>
      {buttons.length > 0 && (
        <Line gap="sm" wrap>
          {buttons.map((button, index) => (
            <Button
              key={button.title}
              kind={index === 0 ? "outline" : "plain"}
              compact
              share
              {...button}
            />
          ))}
        </Line>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ top: { alignItems: "flex-start" } });
