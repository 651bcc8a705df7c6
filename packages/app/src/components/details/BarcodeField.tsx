import type { Dictation } from "@dictation/delivery";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { IconButton } from "../../ui/Button";
import { Field } from "../../ui/Field";

interface BarcodeFieldProps {
  draft: Dictation;
  error?: string;
  onChange(barcode: string | null): void;
}

export function BarcodeField({ draft, error, onChange }: BarcodeFieldProps): ReactNode {
  const barcode = draft.barcode ?? "";
  // A space at the end is not stored, but must stay while the rest is typed.
  const [typed, setTyped] = useState("");
  return (
    <Field
      // A scanned code may have several lines.
      multiline
      submitBehavior="blurAndSubmit"
      label="Barcode"
      value={typed.trim() === barcode ? typed : barcode}
      error={error}
      onChangeText={(text) => {
        setTyped(text);
        onChange(text.trim() || null);
      }}
      autoCapitalize="none"
      autoCorrect={false}
      beside={
        <IconButton
          label="Scan barcode"
          icon="barcode-scan"
          color="accent"
          onPress={() => router.navigate(`/draft/${draft.id}/scan`)}
        />
      }
    />
  );
}
