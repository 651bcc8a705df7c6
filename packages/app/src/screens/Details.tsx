import { checkSend, type Dictation } from "@dictation/delivery";
import { LIMITS, VOCABULARY_NAMES, type Vocabulary } from "@dictation/protocol";
import type { ReactNode } from "react";
import { BarcodeField } from "../components/details/BarcodeField";
import { PhotoEditor } from "../components/details/Photos";
import { LeaveTo } from "../components/shell/LeaveTo";
import { useLinked } from "../hooks/useAccount";
import { useRouteDictation } from "../hooks/useDictations";
import { useNow } from "../hooks/useNow";
import { recipientName } from "../state/dictations/labels";
import { reportProblem } from "../state/session/problems";
import { Choice } from "../ui/Choice";
import { SavingField } from "../ui/Field";
import { Group, SwitchRow } from "../ui/Group";
import { Page } from "../ui/Page";

export default function Details(): ReactNode {
  const draft = useRouteDictation();
  return draft?.state === "draft" ? (
    <DetailsForm key={draft.id} draft={draft} />
  ) : (
    <LeaveTo tab="/" />
  );
}

function DetailsForm({ draft }: { draft: Dictation }): ReactNode {
  const {
    account: { dictations },
    pairing,
  } = useLinked();
  const { recipients } = pairing.profile;
  const { problems } = checkSend(draft, recipients, useNow());
  const errorFor = (field: keyof Dictation): string | undefined =>
    problems.find((it) => it.field === field)?.message;
  const save = (changes: Partial<Dictation>): Promise<unknown> =>
    dictations.editDraft(draft.id, () => changes).catch(reportProblem);

  function saveField(index: number, value: string): void {
    dictations
      .editDraft(draft.id, ({ fields }) => ({
        fields: fields.map((it, i) => (i === index ? { ...it, value } : it)),
      }))
      .catch(reportProblem);
  }

  // A value that the office has dropped stays listed, or the picker would seem to show another.
  const recipientIds = new Set(["", ...recipients.map(({ id }) => id), draft.recipientId ?? ""]);
  const vocabularies = new Set<Vocabulary>(["none", ...pairing.vocabularies, draft.vocabulary]);

  return (
    <Page>
      <SavingField
        label="Title"
        initial={draft.title}
        error={errorFor("title")}
        onSave={(title) => save({ title, titleTyped: true })}
      />
      <Choice
        label="Recipient"
        options={[...recipientIds].map((value) => ({
          value,
          label: recipientName(recipients, value),
        }))}
        value={draft.recipientId ?? ""}
        error={draft.recipientId ? errorFor("recipientId") : undefined}
        onChange={(recipientId) => save({ recipientId: recipientId || null })}
      />
      <SavingField
        multiline
        label="Work instruction"
        initial={draft.instruction}
        error={errorFor("instruction")}
        onSave={(instruction) => save({ instruction })}
      />
      {draft.fields.map(({ label, value }, index) => (
        <SavingField
          key={index}
          label={label}
          initial={value}
          error={value.length > LIMITS.fieldLength ? errorFor("fields") : null}
          onSave={(typed) => saveField(index, typed)}
        />
      ))}
      <BarcodeField
        initial={draft.barcode}
        error={errorFor("barcode")}
        onSave={(barcode) => save({ barcode })}
      />
      <PhotoEditor draft={draft} />
      <Group>
        <SwitchRow
          icon="text-recognition"
          label="Recognize speech"
          value={draft.recognize}
          onChange={(recognize) => save({ recognize })}
        />
      </Group>
      <Choice
        label="Vocabulary"
        options={[...vocabularies].map((value) => ({ value, label: VOCABULARY_NAMES[value] }))}
        value={draft.vocabulary}
        onChange={(vocabulary) => save({ vocabulary })}
      />
    </Page>
  );
}
