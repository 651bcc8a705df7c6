import { minutesAndSeconds } from "@dictation/protocol";
import { useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFileUri } from "../../hooks/useFileUri";
import { useOnForegroundChange } from "../../hooks/useSession";
import { skipPlayer, startPlayer, stopPlayer, watchPlayer } from "../../services/audio/filePlayer";
import { reportProblem } from "../../state/session/problems";
import { Awake } from "../../ui/Awake";
import { IconButton } from "../../ui/Button";
import { Card, Line } from "../../ui/Layout";
import { Meter } from "../../ui/Meter";
import { Txt } from "../../ui/Txt";

/** Plays the very file that went to the office. */
export function SentAudio({ path, seconds }: { path: string; seconds: number }): ReactNode {
  const uri = useFileUri(path);
  return uri ? <Player uri={uri} seconds={seconds} /> : null;
}

function Player({ uri, seconds }: { uri: string; seconds: number }): ReactNode {
  // Otherwise a pause shuts iOS's audio session 100 ms later, under whatever has started since.
  const player = useAudioPlayer({ uri }, { keepAudioSessionActive: true });
  const { playing, currentTime } = useAudioPlayerStatus(player);
  useEffect(() => watchPlayer(player), [player]);
  useOnForegroundChange(() => stopPlayer(player));

  return (
    <Card>
      {playing && <Awake />}
      <Line>
        {playing ? (
          <IconButton label="Stop" icon="stop" color="accent" onPress={() => stopPlayer(player)} />
        ) : (
          <IconButton
            label="Play"
            icon="play"
            color="accent"
            onPress={() => startPlayer(player).catch(reportProblem)}
          />
        )}
        <IconButton
          label="Rewind 5 seconds"
          icon="rewind-5"
          onPress={() => skipPlayer(player, -5).catch(reportProblem)}
        />
        <IconButton
          label="Forward 5 seconds"
          icon="fast-forward-5"
          onPress={() => skipPlayer(player, 5).catch(reportProblem)}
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
