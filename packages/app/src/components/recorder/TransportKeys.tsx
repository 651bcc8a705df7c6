/** The keys that move the cursor, play and record. */

import type { Direction } from "@dictation/audio";
import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { CommandKey, Key, KeyRow, type KeyProps } from "./Key";
import { MODES } from "./wording";

const HOLD_MS = 350;
/** A thumb drifts while its owner talks, and that must not end the take. */
const THUMB_DRIFT = 1000;

export function StepKeys(): ReactNode {
  return (
    <KeyRow>
      <CommandKey
        label="Jump to start"
        caption="Start"
        icon="page-first"
        command={{ type: "jump", direction: -1 }}
      />
      <CommandKey
        label="Previous pause"
        grow={2}
        icon="chevron-double-left"
        command={{ type: "stepPause", direction: -1 }}
      />
      <CommandKey
        label="Next pause"
        grow={2}
        icon="chevron-double-right"
        command={{ type: "stepPause", direction: 1 }}
      />
      <CommandKey
        label="Jump to end"
        caption="End"
        icon="page-last"
        command={{ type: "jump", direction: 1 }}
      />
    </KeyRow>
  );
}

export function MainKeys(): ReactNode {
  const recorder = useRecorder();
  const { settings } = useAccount();
  const pushToTalk = useValue(() => settings.get().pushToTalk);
  const listening = useRecorderView((view) => view.listening);
  const isTaking = useRecorderView(({ phase }) => phase === "starting" || phase === "recording");
  const tone = useRecorderView(({ mode }) => MODES[mode].tone);
  const main = { grow: 2, ground: tone, ink: "onAccent" } as const;

  return (
    <KeyRow>
      <WindKey direction={-1} label="Rewind 5 seconds" caption="Rewind" icon="rewind-5" />
      <CommandKey
        ground="well"
        label={listening ? "Stop" : "Play"}
        icon={listening ? "stop" : "play"}
        command={{ type: listening ? "stop" : "play" }}
      />
      <Key
        {...(pushToTalk ? { ground: `${tone}Tint`, ink: tone } : main)}
        label={isTaking ? "Pause" : "Record"}
        icon={isTaking ? "pause" : "microphone"}
        onPress={() => recorder.send({ type: isTaking ? "pause" : "record" })}
      />
      {pushToTalk && (
        <Key
          {...main}
          label="Hold to talk"
          icon="gesture-tap-hold"
          pressRetentionOffset={THUMB_DRIFT}
          cancelable={false}
          onPressIn={() => recorder.send({ type: "record" })}
          onPressOut={() => recorder.send({ type: "pause" })}
          // Without it, a touch browser ends a long press with its own menu.
          onLongPress={() => {}}
        />
      )}
      <WindKey direction={1} label="Forward 5 seconds" caption="Forward" icon="fast-forward-5" />
    </KeyRow>
  );
}

function WindKey({ direction, ...key }: KeyProps & { direction: Direction }): ReactNode {
  const recorder = useRecorder();
  return (
    <CommandKey
      {...key}
      ground="well"
      command={{ type: "skip", direction }}
      accessibilityHint="Hold to wind on"
      delayLongPress={HOLD_MS}
      onLongPress={() => {
        void recorder.send({ type: "hold", direction });
        // A slow tap still moves its 5 s.
        void recorder.send({ type: "skip", direction });
      }}
      onPressOut={() => recorder.send({ type: "release" })}
    />
  );
}
