import { Children, useDeferredValue } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/ThemeContext.js";
import Card from "./Card.js";
import Labelled from "./Labelled.js";

// Enough to fill a screen. The others mount at low priority.
const FIRST_FRAME_ROW_COUNT = 14;

/** Rows on one card, with a hairline between them. */
export default function Group({ title, hint, children }) {
  const styles = useStyles();
  const maxRowCount = useDeferredValue(Infinity, FIRST_FRAME_ROW_COUNT);
  const rows = Children.toArray(children).slice(0, maxRowCount);
  return (
    <Labelled label={title} hint={hint}>
      <Card flush>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
