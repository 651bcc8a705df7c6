import { checkSend, type Dictation } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import type { ReactNode } from "react";
import { BarcodeField } from "../components/details/BarcodeField";
import { PhotoEditor } from "../components/details/Photos";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useLinked } from "../hooks/useAccount";
import { useRouteDictation } from "../hooks/useDictations";
import { useDraftForm } from "../hooks/useDraftForm";
import { useNow } from "../hooks/useNow";
import { optionsFor } from "../state/dictations/labels";
import { Choice } from "../ui/Choice";
import { Field } from "../ui/Field";
import { Group, SwitchRow } from "../ui/Group";
import { Page } from "../ui/Page";

export default function Details(): ReactNode {
  const draft = useRouteDictation();
  return draft?.state === "draft" ? (
    <DetailsForm key={draft.id} saved={draft} />
  ) : (
    <LeaveTo tab="/" />
  );
}

function DetailsForm({ saved }: { saved: Dictation }): ReactNode {
  const { pairing } = useLinked();
  const { draft, type, choose } = useDraftForm(saved);
  const { recipients, vocabularies } = optionsFor(draft, pairing);
  const { problems } = checkSend(draft, pairing.profile.recipients, useNow());
  const errorFor = (field: keyof Dictation): string | undefined =>
    problems.find((it) => it.field === field)?.message;

  return (
    <Page>
      <Field
        label="Title"
        value={draft.title}
        error={errorFor("title")}
        onChangeText={(title) => type({ title, titleTyped: true })}
      />
      <Choice
        label="Recipient"
        options={recipients}
        value={draft.recipientId ?? ""}
        error={draft.recipientId ? errorFor("recipientId") : undefined}
        onChange={(recipientId) => choose({ recipientId: recipientId || null })}
      />
      <Field
        multiline
        tall
        label="Work instruction"
        value={draft.instruction}
        error={errorFor("instruction")}
        onChangeText={(instruction) => type({ instruction })}
      />
      {draft.fields.map(({ label, value }, index) => (
        <Field
          key={index}
          label={label}
          value={value}
          error={value.length > LIMITS.fieldLength ? errorFor("fields") : null}
          onChangeText={(text) =>
            type({
              fields: draft.fields.map((it, i) => (i === index ? { label, value: text } : it)),
            })
          }
        />
      ))}
      <BarcodeField
        draft={draft}
        error={errorFor("barcode")}
        onChange={(barcode) => type({ barcode })}
      />
      <PhotoEditor draft={draft} />
      <Group>
        <SwitchRow
          icon="text-recognition"
          label="Recognize speech"
          value={draft.recognize}
          onChange={(recognize) => choose({ recognize })}
        />
      </Group>
      <Choice
        label="Vocabulary"
        options={vocabularies}
        value={draft.vocabulary}
        onChange={(vocabulary) => choose({ vocabulary })}
      />
    </Page>
  );
}
