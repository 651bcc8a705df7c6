import type { Dictation } from "@dictation/delivery";
import type { ReactNode } from "react";
import { useSendProgress } from "../../hooks/useDelivery";
import { statusOf } from "../../state/sending/statusWording";
import { Chip } from "../../ui/Chip";
import { Line } from "../../ui/Layout";
import { Meter } from "../../ui/Meter";
import { Txt } from "../../ui/Txt";
import { TimeOfDay } from "../lists/DictationCard";

export function DeliveryStatus({ dictation }: { dictation: Dictation }): ReactNode {
  const { label, tone, detail, progress } = statusOf(dictation, useSendProgress(dictation.id));
  return (
    <>
      <Line wrap>
        <Chip label={label} tone={tone} />
        {dictation.hasText && <Chip label="Text ready" tone="accent" />}
        <TimeOfDay at={dictation.delivery?.queuedAt ?? dictation.updatedAt} />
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
