import type { Dictation } from "@dictation/protocol";
import type { ReactNode } from "react";
import { useActivity } from "../state/hooks";
import { statusOf } from "../state/statusRules";
import { Chip } from "./Chip";
import { Age } from "./DictationCard";
import { Line } from "./Layout";
import { Meter } from "./Meter";
import { Txt } from "./Txt";

export function DeliveryStatus({ dictation }: { dictation: Dictation }): ReactNode {
  const { label, tone, detail, progress } = statusOf(dictation, useActivity(dictation.id));
  return (
    <>
      <Line wrap>
        <Chip label={label} tone={tone} />
        {dictation.hasText && <Chip label="Text ready" tone="accent" />}
        <Age since={dictation.delivery?.queuedAt ?? dictation.updatedAt} />
      </Line>
      {progress !== undefined && <Meter label={label} fraction={progress} tone="accent" />}
      {detail ? (
        <Txt kind="detail" color={tone === "error" ? "error" : "muted"}>
          {detail}
        </Txt>
      ) : null}
    </>
  );
}
