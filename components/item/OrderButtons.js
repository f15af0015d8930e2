import { memo } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { swapped } from "../../utils/common/collections.js";
import { Line, RoundButton } from "../ui/index.js";

/** Moves or removes the entry at `index`. `onRemove` takes the place of plain removal. */
export default memo(function OrderButtons({
  name,
  index,
  isLast,
  changeList,
  onRemove,
}) {
  const { t } = useLocale();
  const move = (step) => () =>
    changeList((list) => swapped(list, index, index + step));
  const remove = () =>
    changeList((list) => list.filter((_, at) => at !== index));
  return (
    <Line gap={null}>
      <RoundButton
        bare
        icon="up"
        label={t("item.moveUp", { name })}
        disabled={index === 0}
        onPress={move(-1)}
      />
      <RoundButton
        bare
        icon="down"
        label={t("item.moveDown", { name })}
        disabled={isLast}
        onPress={move(1)}
      />
      <RoundButton
        bare
        icon="remove"
        label={t("item.remove", { name })}
        onPress={onRemove ?? remove}
      />
    </Line>
  );
});
