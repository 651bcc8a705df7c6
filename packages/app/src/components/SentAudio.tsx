import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { preparePlayback } from "../services/audioSession";
import { foreground$ } from "../state/conditions";
import { reportProblem } from "../state/problems";
import { useFileUri } from "../state/useFileUri";
import { minutesAndSeconds } from "../ui/format";
import { IconButton } from "./Button";
import { Card, Line } from "./Layout";
import { Meter } from "./Meter";
import { Txt } from "./Txt";

/** Plays the very file that went to the office. */
export function SentAudio({ path, seconds }: { path: string; seconds: number }): ReactNode {
  const uri = useFileUri(path);
  return uri ? <Player uri={uri} seconds={seconds} /> : null;
}

function Player({ uri, seconds }: { uri: string; seconds: number }): ReactNode {
  // Otherwise a pause shuts iOS's audio session 100 ms later, under whatever has started since.
  const player = useAudioPlayer({ uri }, { keepAudioSessionActive: true });
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  // The player resumes by itself after a call or the background, perhaps aloud. Only a tap may start it.
  const isWanted = useRef(false);
  useEffect(() => {
    if (playing && !isWanted.current) player.pause();
    if (playing) return () => void (isWanted.current &&= player.isBuffering);
  }, [player, playing]);
  useEffect(() => foreground$.onChange(() => player.pause()), [player]);

  const seekTo = (second: number): Promise<void> => player.seekTo(Math.max(0, second), 0, 0);

  async function play(): Promise<void> {
    await preparePlayback();
    if (duration > 0 && currentTime >= duration - 0.1) await seekTo(0);
    isWanted.current = true;
    player.play();
  }

  return (
    <Card>
      <Line>
        {playing ? (
          <IconButton label="Stop" icon="stop" color="accent" onPress={() => player.pause()} />
        ) : (
          <IconButton
            label="Play"
            icon="play"
            color="accent"
            onPress={() => play().catch(reportProblem)}
          />
        )}
        <IconButton
          label="Rewind 5 seconds"
          icon="rewind-5"
          onPress={() => seekTo(player.currentTime - 5).catch(reportProblem)}
        />
        <IconButton
          label="Forward 5 seconds"
          icon="fast-forward-5"
          onPress={() => seekTo(player.currentTime + 5).catch(reportProblem)}
        />
        <View style={styles.position}>
          <Txt kind="detail" color="muted">
            {minutesAndSeconds(Math.min(currentTime, seconds))} / {minutesAndSeconds(seconds)}
          </Txt>
          <Meter label="Position" fraction={Math.min(1, currentTime / seconds)} tone="accent" />
        </View>
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({ position: { flex: 1, gap: theme.space.xs } }));
