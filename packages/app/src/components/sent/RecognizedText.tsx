import type { Dictation } from "@dictation/delivery";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useTask } from "../../hooks/useTask";
import { useTexts } from "../../hooks/useTexts";
import { shareText } from "../../services/device/share";
import { reportOutcome } from "../../state/session/problems";
import { Button } from "../../ui/Button";
import { confirm } from "../../ui/Confirm";
import { Field } from "../../ui/Field";
import { Card, Labelled, Line } from "../../ui/Layout";
import { Txt } from "../../ui/Txt";

/** The text that was recognized or typed at the office. */
export function RecognizedText({ dictation }: { dictation: Dictation }): ReactNode {
  const texts = useTexts(dictation);
  if (!texts) return null;
  if (dictation.kind === "memo") return <MemoText id={dictation.id} {...texts} />;
  return (
    <>
      <OfficeText text={texts.recognized} />
      <TextActions text={texts.recognized} />
    </>
  );
}

/** It follows the office's text until the author corrects it. The correction stays on this device. */
function MemoText({
  id,
  recognized,
  edited,
}: Record<"id" | "recognized" | "edited", string>): ReactNode {
  const { dictations } = useAccount();
  const [correction, setCorrection] = useState(edited);
  // While the field has the caret, no newer text may replace what is under it.
  const [underCaret, setUnderCaret] = useState<string | null>(null);
  const text = underCaret ?? (correction || recognized);

  function correct(typed: string): void {
    setCorrection(typed);
    void reportOutcome("save", dictations.saveText(id, typed, "edited"));
  }

  async function askToReturn(): Promise<void> {
    const agreed = await confirm({
      title: "Use the office's text?",
      message: "Your changes to this memo are discarded.",
      action: "Discard changes",
    });
    if (!agreed) return;
    setUnderCaret(null);
    correct("");
  }

  return (
    <>
      <Field
        multiline
        label="Text"
        hint="Your changes stay on this device."
        value={text}
        onFocus={() => setUnderCaret(text)}
        onBlur={() => setUnderCaret(null)}
        onChangeText={(typed) => {
          setUnderCaret(typed);
          correct(typed);
        }}
      />
      <TextActions text={text} />
      {correction !== "" && correction !== recognized && (
        <OfficeText text={recognized}>
          <Button look="soft" icon="restore" label="Use the office's text" onPress={askToReturn} />
        </OfficeText>
      )}
    </>
  );
}

function OfficeText({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <Labelled label="Text from the office">
      <Card>
        <Txt selectable>{text}</Txt>
      </Card>
      {children}
    </Labelled>
  );
}

function TextActions({ text }: { text: string }): ReactNode {
  const [copied, setCopied] = useState<string | null>(null);
  const [, run] = useTask();
  return (
    <Line wrap>
      <Button
        fill
        look="soft"
        icon={copied === text ? "check" : "content-copy"}
        label={copied === text ? "Copied" : "Copy"}
        onPress={() => run(async () => setCopied((await setStringAsync(text)) ? text : null))}
      />
      <Button
        fill
        look="soft"
        icon="share-variant-outline"
        label="Share"
        onPress={() => run(() => shareText(text))}
      />
    </Line>
  );
}
