import type { Dictation } from "@dictation/delivery";
import { minutesAndSeconds, VOCABULARY_NAMES } from "@dictation/protocol";
import type { ReactNode } from "react";
import { useLinked } from "../../hooks/useAccount";
import { useRecipientName } from "../../hooks/useDelivery";
import { officeName } from "../../ui/format";
import { FactRow, Group } from "../../ui/Group";
import { Labelled } from "../../ui/Layout";
import { Thumbnails } from "../details/Photos";

/** All that goes to the office with the audio, and where it goes. */
export function Summary({ dictation }: { dictation: Dictation }): ReactNode {
  const { attachments, vocabulary } = dictation;
  const facts = [
    { label: "Title", value: dictation.title },
    { label: "Recipient", value: useRecipientName(dictation) },
    { label: "Office", value: officeName(useLinked().serverUrl) },
    { label: "Length", value: minutesAndSeconds(dictation.durationMs / 1000) },
    { label: "Priority", value: dictation.priority ? "Yes" : "" },
    { label: "Barcode", value: dictation.barcode ?? "" },
    ...dictation.fields,
    { label: "Recognize speech", value: dictation.recognize ? "Yes" : "No" },
    { label: "Vocabulary", value: vocabulary === "none" ? "" : VOCABULARY_NAMES[vocabulary] },
    { label: "Work instruction", value: dictation.instruction },
  ].filter(({ value }) => value.trim() !== "");

  return (
    <>
      <Group>
        {facts.map((fact, index) => (
          <FactRow key={index} {...fact} />
        ))}
      </Group>
      {attachments.length > 0 && (
        <Labelled label="Photos">
          <Thumbnails dictation={dictation} />
        </Labelled>
      )}
    </>
  );
}
