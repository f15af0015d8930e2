import { themedStyles } from "../../context/ThemeContext.js";
import { RADIUS, SPACE } from "../../src/design/index.js";
import Column from "./Column.js";

export default function Card({ flush, style, ...props }) {
  const styles = useStyles();
  return (
    <Column {...props} style={[styles.card, !flush && styles.padded, style]} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
