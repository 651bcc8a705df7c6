/** The keys that show only when they apply, or under More. */

import { NO_MARKS, SPEEDS, markedRange } from "@dictation/audio";
import type { ReactNode } from "react";
import { useIsEmpty, useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { confirm } from "../../ui/Confirm";
import { CommandKey, Key } from "./Key";
import type { Zoom } from "./useZoom";

const ZOOM_STEP = 3;

export function MarkEndKey(): ReactNode {
  return (
    <CommandKey
      label="Mark end"
      caption={"Mark\nend"}
      icon="contain-end"
      ink="accent"
      command={{ type: "mark", edge: "end" }}
    />
  );
}

export function MarkKeys(): ReactNode {
  const hasRange = useRecorderView(({ marks, envelope }) => !!markedRange(marks, envelope.length));
  return (
    <>
      <MarkEndKey />
      <CommandKey
        label="Hear range"
        caption={"Hear\nrange"}
        icon="play-box-outline"
        ink="accent"
        disabled={!hasRange}
        command={{ type: "hearRange" }}
      />
      <CommandKey
        label="Hear join"
        caption={"Hear\njoin"}
        icon="arrow-collapse-horizontal"
        ink="accent"
        disabled={!hasRange}
        command={{ type: "hearJoin" }}
      />
      <CommandKey
        label="Clear marks"
        caption={"Clear\nmarks"}
        icon="close"
        ink="accent"
        command={{ type: "setMarks", marks: NO_MARKS }}
      />
    </>
  );
}

export function ZoomKeys({ zoom }: { zoom: Zoom }): ReactNode {
  return (
    <>
      <Key
        label="Zoom out"
        caption={"Zoom\nout"}
        icon="magnify-minus-outline"
        ink="accent"
        disabled={!zoom.canGoOut}
        onPress={() => zoom.by(1 / ZOOM_STEP)}
      />
      <Key
        label="Zoom in"
        caption={"Zoom\nin"}
        icon="magnify-plus-outline"
        ink="accent"
        disabled={useIsEmpty() || !zoom.canGoIn}
        onPress={() => zoom.by(ZOOM_STEP)}
      />
    </>
  );
}

export function DeleteKey(): ReactNode {
  const recorder = useRecorder();

  async function askToDelete(): Promise<void> {
    await recorder.send({ type: "pause" });
    await recorder.send({ type: "stop" });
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
      caption={"Delete\nrecording"}
      grow={1.4}
      icon="trash-can-outline"
      ink="accent"
      disabled={useIsEmpty()}
      onPress={askToDelete}
    />
  );
}

export function SpeedKey(): ReactNode {
  const speed = useRecorderView((view) => view.speed);
  return (
    <CommandKey
      label={`Speed ${speed}×`}
      caption={`${speed}×`}
      icon="play-speed"
      ink={speed > 1 ? "accent" : "text"}
      command={{ type: "speed", speed: SPEEDS[SPEEDS.indexOf(speed) + 1] ?? 1 }}
    />
  );
}
