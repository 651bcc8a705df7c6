import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorderView } from "../../hooks/useRecorder";
import { IconButton } from "../../ui/Button";
import { Txt } from "../../ui/Txt";
import { useSize } from "./gestures";
import { Overview } from "./Overview";
import { Waveform } from "./Waveform";
import { BAR_PITCH } from "./waveShapes";

/** In peaks per bar. This shows about 10 s, so a 5 s rewind stays in view. */
const USUAL_SCALE = 12;
const ZOOM_STEP = 3;

/** The waveform over its overview, with the zoom that they share. */
export function WaveCard({ blankText }: { blankText: string }): ReactNode {
  const [size, onLayout] = useSize();
  const [wanted, setWanted] = useState(USUAL_SCALE);
  const bars = Math.max(1, size.width / BAR_PITCH);
  const isBlank = useRecorderView(
    ({ envelope, phase }) => envelope.length === 0 && phase === "idle",
  );
  const samplesPerPeak = useRecorderView(({ envelope }) => envelope.samplesPerPeak);
  // The cursor stays in the middle, so all is in view once the recording fits in half the width.
  const widest = useRecorderView(({ envelope }) =>
    Math.max(USUAL_SCALE, Math.ceil((2 * envelope.length) / samplesPerPeak / bars)),
  );
  const scale = Math.min(widest, Math.round(wanted));

  const zoom = (factor: number): void =>
    setWanted((before) => Math.max(1, Math.min(widest, Math.min(widest, before) / factor)));

  return (
    <View style={styles.card}>
      <View onLayout={onLayout} style={styles.wave}>
        {isBlank ? (
          <Txt centered color="muted">
            {blankText}
          </Txt>
        ) : (
          <Waveform
            width={size.width}
            height={size.height}
            samplesPerBar={scale * samplesPerPeak}
            onZoom={zoom}
          />
        )}
      </View>
      <View style={styles.strip}>
        <IconButton
          label="Zoom out"
          icon="magnify-minus-outline"
          color="muted"
          disabled={scale >= widest}
          onPress={() => zoom(1 / ZOOM_STEP)}
        />
        <Overview shown={bars * scale * samplesPerPeak} />
        <IconButton
          label="Zoom in"
          icon="magnify-plus-outline"
          color="muted"
          disabled={scale <= 1 || isBlank}
          onPress={() => zoom(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flex: 1,
    overflow: "hidden",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.card,
  },
  wave: { flex: 1, justifyContent: "center" },
  strip: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.line,
  },
}));
