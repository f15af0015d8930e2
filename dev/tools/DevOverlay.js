import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Direction, Notice } from "../../components/ui/index.js";
import { useApp, useSignal } from "../../context/AppContext.js";
import { SPACE } from "../../src/design/index.js";
import { scheduleChunkPrefetch } from "../prefetchChunks.js";
import { knobs } from "../standIns/knobs.js";
import { hint } from "../standIns/system.js";
import DevTools from "./DevTools.js";
import ReminderBanner from "./ReminderBanner.js";

export default function DevOverlay() {
  const { scheduler } = useApp();
  const shown = useSignal(scheduler.shown);
  const hintText = useSignal(hint);
  const { showsTools } = useSignal(knobs);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(scheduleChunkPrefetch, []);
  if (!showsTools && !hintText && shown.length === 0) return null;
  return (
    <Direction role="complementary" style={styles.overlay}>
      {showsTools && (
        <View style={styles.launcher}>
          <button onClick={() => setIsOpen(true)} style={{ minHeight: 24 }}>
            Dev tools
          </button>
        </View>
      )}
      {shown.map((reminder) => (
        <ReminderBanner
          key={reminder.id}
          reminder={reminder}
          scheduler={scheduler}
        />
      ))}
      {hintText && (
        <Notice
          role="status"
          body={hintText}
          actions={[{ title: "OK", onPress: () => hint.set(null) }]}
        />
      )}
      {isOpen && <DevTools onClose={() => setIsOpen(false)} />}
    </Direction>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    maxWidth: 440,
    marginHorizontal: "auto",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingTop: 2,
    pointerEvents: "box-none",
  },
  launcher: { alignSelf: "center" },
});
