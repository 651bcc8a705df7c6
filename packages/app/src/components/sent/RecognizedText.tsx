import type { Dictation } from "@dictation/delivery";
import { setStringAsync } from "expo-clipboard";
import { useEffect, useState, type ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { shareText } from "../../services/device/share";
import { reportProblem } from "../../state/session/problems";
import { Button } from "../../ui/Button";
import { Field } from "../../ui/Field";
import { Card, Labelled, Line } from "../../ui/Layout";
import { Txt } from "../../ui/Txt";

/** The office's text. A memo's can be corrected here; the correction stays on this device. */
export function RecognizedText({ dictation }: { dictation: Dictation }): ReactNode {
  const { dictations } = useAccount();
  const [stored, setStored] = useState<string | null>(null);
  const [typed, setTyped] = useState<string | null>(null);
  const [copied, setCopied] = useState<string | null>(null);

  // The office may send a new text with each change of the record.
  useEffect(() => {
    dictations
      .readText(dictation.id, "edited")
      .then((edited) => edited ?? dictations.readText(dictation.id, "recognized"))
      .then(setStored, reportProblem);
  }, [dictations, dictation]);

  const text = typed ?? stored;
  if (text === null) return null;

  function edit(edited: string): void {
    setTyped(edited);
    dictations.saveText(dictation.id, edited, "edited").catch(reportProblem);
  }

  return (
    <>
      {dictation.kind === "memo" ? (
        <Field
          multiline
          label="Recognized text"
          hint="Your changes stay on this device."
          value={text}
          onChangeText={edit}
        />
      ) : (
        <Labelled label="Recognized text">
          <Card>
            <Txt selectable>{text}</Txt>
          </Card>
        </Labelled>
      )}
      <Line wrap>
        <Button
          look="soft"
          icon={copied === text ? "check" : "content-copy"}
          label={copied === text ? "Copied" : "Copy"}
          onPress={() =>
            setStringAsync(text).then((done) => setCopied(done ? text : null), reportProblem)
          }
        />
        <Button
          look="soft"
          icon="share-variant-outline"
          label="Share"
          onPress={() => shareText(text).catch(reportProblem)}
        />
      </Line>
    </>
  );
}
