/** The keys that change the recording without the microphone. */

import { NO_MARKS, markedRange } from "@dictation/audio";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { confirm } from "../../ui/Confirm";
import { Segments } from "../../ui/Segments";
import { CommandKey, Key, KeyRow, useIsEmpty } from "./Key";
import { MODES } from "./wording";

function useHasRange(): boolean {
  return useRecorderView(({ marks, envelope }) => markedRange(marks, envelope.length) !== null);
}

/** Shown once there is a mark. It is the card's top row, so that no other key moves when it comes. */
export function PreviewKeys(): ReactNode {
  const hasMark = useRecorderView(({ marks }) => marks.start !== null || marks.end !== null);
  const hasRange = useHasRange();
  if (!hasMark) return null;
  return (
    <KeyRow>
      <CommandKey
        label="Hear range"
        icon="play-box-outline"
        ink="accent"
        disabled={!hasRange}
        command={{ type: "hearRange" }}
      />
      <CommandKey
        label="Hear join"
        icon="arrow-collapse-horizontal"
        ink="accent"
        disabled={!hasRange}
        command={{ type: "hearJoin" }}
      />
      <CommandKey
        label="Clear marks"
        icon="close"
        ink="accent"
        command={{ type: "setMarks", marks: NO_MARKS }}
      />
    </KeyRow>
  );
}

export function CutKeys(): ReactNode {
  const hasRange = useHasRange();
  const isOpenEnded = useRecorderView(({ marks }) => marks.start !== null && marks.end === null);
  return (
    <KeyRow>
      <CommandKey
        label="Mark start"
        icon="contain-start"
        command={{ type: "mark", edge: "start" }}
      />
      <CommandKey label="Mark end" icon="contain-end" command={{ type: "mark", edge: "end" }} />
      <CommandKey
        label={isOpenEnded ? "Cut to end" : "Cut"}
        icon="content-cut"
        ink={hasRange ? "error" : "text"}
        disabled={!hasRange}
        command={{ type: "cut" }}
      />
      <DeleteKey />
    </KeyRow>
  );
}

export function DeleteKey(): ReactNode {
  const recorder = useRecorder();

  async function askToDelete(): Promise<void> {
    await recorder.send({ type: "leave" });
    const agreed = await confirm({
      title: "Delete the recording?",
      message: "The details are kept, and Undo brings the audio back.",
      action: "Delete",
    });
    if (agreed) await recorder.send({ type: "deleteAll" });
  }

  return (
    <Key
      label="Delete recording"
      caption="Delete"
      icon="trash-can-outline"
      disabled={useIsEmpty()}
      onPress={askToDelete}
    />
  );
}

function HistoryKeys(): ReactNode {
  // Undo during a take ends it and takes it back: the quickest way to say a sentence again.
  const canUndo = useRecorderView((view) => view.canUndo || view.phase === "recording");
  const canRedo = useRecorderView((view) => view.canRedo && !view.take);
  return (
    <>
      <CommandKey label="Undo" icon="undo" disabled={!canUndo} command={{ type: "undo" }} />
      <CommandKey label="Redo" icon="redo" disabled={!canRedo} command={{ type: "redo" }} />
    </>
  );
}

export function ModeKeys(): ReactNode {
  const recorder = useRecorder();
  const mode = useRecorderView((view) => view.mode);
  return (
    <KeyRow>
      <View style={styles.modes}>
        <Segments
          label="Mode"
          options={Object.values(MODES)}
          value={mode}
          onChange={(chosen) => void recorder.send({ type: "mode", mode: chosen })}
        />
      </View>
      <HistoryKeys />
    </KeyRow>
  );
}

const styles = StyleSheet.create((theme) => ({
  modes: { flex: 2, minWidth: 4 * theme.size.touch },
}));
