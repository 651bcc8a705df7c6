import type { BarcodeType } from "expo-camera";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { goBack } from "../components/shell/Header";
import { LeaveTo } from "../components/shell/LeaveTo";
import { ScannerView } from "../components/shell/Scanner";
import { useAccount } from "../hooks/useAccount";
import { useRouteDictation } from "../hooks/useDictations";
import { useTask } from "../hooks/useTask";
import { NO_SCAN, addReading } from "../state/dictations/barcodeScan";
import { Card } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";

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

export default function ScanBarcode(): ReactNode {
  const { dictations } = useAccount();
  const draft = useRouteDictation();
  const [{ offers, refusal }, setScan] = useState(NO_SCAN);
  const [, run] = useTask();
  if (draft?.state !== "draft") return <LeaveTo tab="/" />;

  const choose = (barcode: string): void =>
    run(() => dictations.editDraft(draft.id, () => ({ barcode })).then(goBack));

  return (
    <ScannerView
      types={TYPES}
      onRead={(code, type) => setScan((scan) => addReading(scan, { code, type }))}
      onRestart={offers.length > 0 || refusal ? () => setScan(NO_SCAN) : undefined}
      onClose={goBack}
      onType={() => router.dismissTo(`/draft/${draft.id}/details`)}
    >
      <Txt aria-live="polite" centered kind="detail" color="muted">
        {offers.length > 0
          ? "Check the code against its label."
          : "Hold the barcode in front of the camera."}
      </Txt>
      {offers.map((code) => (
        <Tap key={code} onPress={() => choose(code)}>
          <Card edge="accent">
            <Txt kind="heading">{code}</Txt>
            <Txt kind="label" color="accent">
              Use this code
            </Txt>
          </Card>
        </Tap>
      ))}
      {refusal ? <Note tone="caution" text={`A code in view is too long. ${refusal}`} /> : null}
    </ScannerView>
  );
}
