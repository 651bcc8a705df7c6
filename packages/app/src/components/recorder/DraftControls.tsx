import type { Dictation } from "@dictation/delivery";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProblem } from "../../hooks/useProblem";
import { useRecorderView } from "../../hooks/useRecorder";
import { Txt } from "../../ui/Txt";
import { ZoomKeys } from "./ExtraKeys";
import { useSize } from "./gestures";
import { KeyCard } from "./KeyCard";
import { MessageRow } from "./MessageRow";
import { Readout } from "./Readout";
import { useZoom } from "./useZoom";
import { WaveCard } from "./WaveCard";
import { Waveform } from "./Waveform";
import { BAR_PITCH } from "./waveShapes";

/** The whole dictaphone. The waveform takes the height that the keys leave. */
export function DraftControls({ kind }: Pick<Dictation, "kind">): ReactNode {
  const [{ width, height }, onLayout] = useSize();
  const problem = useProblem();
  const zoom = useZoom(width);
  const blankText = useRecorderView(({ envelope, phase, isMicrophoneDenied }) => {
    if (envelope.length > 0 || phase !== "idle") return null;
    return isMicrophoneDenied ? "Dictating needs the microphone." : "Tap Record and speak.";
  });
  return (
    <>
      <Readout />
      <WaveCard shown={(width / BAR_PITCH) * zoom.samplesPerBar}>
        <View onLayout={onLayout} style={styles.wave}>
          {blankText ? (
            <Txt centered color="muted">
              {blankText}
            </Txt>
          ) : (
            <Waveform
              width={width}
              height={height}
              samplesPerBar={zoom.samplesPerBar}
              onZoom={zoom.by}
            />
          )}
        </View>
      </WaveCard>
      <MessageRow kind={kind} problem={problem}>
        <ZoomKeys zoom={zoom} />
      </MessageRow>
      <KeyCard />
    </>
  );
}

const styles = StyleSheet.create({ wave: { flex: 1, justifyContent: "center" } });
