import { themedStyles } from "../../context/ThemeContext.js";
import { MIN_TARGET, RADIUS } from "../../src/design/index.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function RoundButton({ icon, bare, ...props }) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, !bare && styles.ring]}>
      <Icon name={icon} color={bare ? "secondary" : "text"} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: RADIUS.round,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { borderWidth: 1, borderColor: colors.edge },
}));
