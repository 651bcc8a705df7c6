import type { BarcodeType } from "expo-camera";
import { useReducer, useState, type ReactNode } from "react";
import { NO_SCAN, addReading, verdictOn } from "../../state/dictations/barcodeScan";
import { Button, IconButton } from "../../ui/Button";
import { Field } from "../../ui/Field";
import { Note } from "../../ui/Note";
import { Txt } from "../../ui/Txt";
import { Scanner } from "../shell/Scanner";

const TYPES: BarcodeType[] = [
  "aztec",
  "codabar",
  "code39",
  "code93",
  "code128",
  "datamatrix",
  "ean8",
  "ean13",
  "itf14",
  "pdf417",
  "qr",
  "upc_a",
  "upc_e",
];

interface BarcodeFieldProps {
  initial: string | null;
  error?: string;
  onSave(barcode: string | null): void;
}

export function BarcodeField({ initial, error, onSave }: BarcodeFieldProps): ReactNode {
  const [text, setText] = useState(initial ?? "");
  const [scanning, setScanning] = useState(false);

  function enter(code: string): void {
    setScanning(false);
    setText(code);
    onSave(code.trim() || null);
  }

  return (
    <>
      <Field
        label="Barcode"
        value={text}
        error={error}
        onChangeText={enter}
        autoCapitalize="none"
        autoCorrect={false}
        beside={
          <IconButton
            label="Scan barcode"
            icon="barcode-scan"
            color="accent"
            onPress={() => setScanning(true)}
          />
        }
      />
      {scanning && <BarcodeScanner onConfirm={enter} onClose={() => setScanning(false)} />}
    </>
  );
}

function BarcodeScanner({
  onConfirm,
  onClose,
}: {
  onConfirm(code: string): void;
  onClose(): void;
}): ReactNode {
  const [scan, read] = useReducer(addReading, NO_SCAN);
  const { offer, refusal } = verdictOn(scan);
  return (
    <Scanner types={TYPES} onRead={read} onClose={onClose}>
      {refusal ? <Note tone="error" text={refusal} /> : null}
      <Txt centered color="muted">
        {offer ? "Check the code against its label." : "Hold the barcode in front of the camera."}
      </Txt>
      {offer ? (
        <>
          <Txt role="alert" centered kind="heading">
            {offer}
          </Txt>
          <Button label="Use this code" onPress={() => onConfirm(offer)} />
        </>
      ) : null}
    </Scanner>
  );
}
