import { Children } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/ThemeContext.js";
import Card from "./Card.js";
import Labelled from "./Labelled.js";

/** Rows on one card, with a hairline between them. */
export default function Group({ title, hint, children }) {
  const styles = useStyles();
  return (
    <Labelled label={title} hint={hint}>
      <Card flush>
        {Children.toArray(children).map((row, index) => (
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
