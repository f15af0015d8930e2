import Column from "./Column.js";
import IconTile from "./IconTile.js";
import Line from "./Line.js";
import Text from "./Text.js";

/** A screen's title. Its children sit at the far end. */
export default function Heading({
  title,
  overline,
  subtitle,
  tile,
  byUser,
  children,
}) {
  return (
    <Line spread wrap>
      <Line style={{ flexShrink: 1 }}>
        {tile && <IconTile {...tile} large />}
        <Column gap={subtitle && "xs"} style={{ flexShrink: 1 }}>
          {overline && (
            <Text variant="overline" color="muted">
              {overline}
            </Text>
          )}
          <Text heading={1} variant="title" byUser={byUser}>
            {title}
          </Text>
          {subtitle && <Text color="secondary">{subtitle}</Text>}
        </Column>
      </Line>
      {children}
    </Line>
  );
}
