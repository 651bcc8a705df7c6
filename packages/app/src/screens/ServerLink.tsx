import { serverAddressSchema } from "@dictation/protocol";
import { useState, type ReactNode } from "react";
import { LinkActions } from "../components/shell/LinkActions";
import { Scanner } from "../components/shell/Scanner";
import { Welcome } from "../components/shell/Welcome";
import { useLink } from "../hooks/useSession";
import { useTask } from "../hooks/useTask";
import { platformInfo } from "../services/device/platformInfo";
import { chooseOffice } from "../state/session/linking";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { officeName } from "../ui/format";
import { Note } from "../ui/Note";
import { Txt } from "../ui/Txt";

export default function ServerLink(): ReactNode {
  const { office } = useLink();
  const [typed, setTyped] = useState(office?.serverUrl ?? platformInfo.suggestedAddress);
  const [scanning, setScanning] = useState(false);
  const [scanned, setScanned] = useState<string | null>(null);
  const [mistake, setMistake] = useState<string>();
  const [, run] = useTask();

  function addressIn(text: string): string | undefined {
    const { data, error } = serverAddressSchema.safeParse(text);
    setMistake(error?.issues[0]?.message);
    return data;
  }

  function submit(): void {
    const address = addressIn(typed);
    if (address) run(() => chooseOffice(address));
  }

  function offerScanned(code: string): void {
    setScanning(false);
    const address = addressIn(code);
    setScanned(address ?? null);
    if (address) setTyped(address);
  }

  return (
    <Welcome
      title="Link to your office"
      text="Your dictations go to your office's own server, and nowhere else."
    >
      <Field
        label="Server address"
        placeholder="office.example.com"
        value={typed}
        error={mistake}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {scanned === typed && (
        <Note
          tone="notice"
          text={`This code links to ${officeName(scanned)}. Go on only if that is your office.`}
        />
      )}
      <LinkActions>
        <Button label="Continue" onPress={submit} />
        <Button
          look="soft"
          icon="qrcode-scan"
          label="Scan QR code"
          onPress={() => setScanning(true)}
        />
      </LinkActions>
      {scanning && (
        <Scanner types={["qr"]} onRead={offerScanned} onClose={() => setScanning(false)}>
          <Txt centered color="muted">
            Point the camera at your office's QR code.
          </Txt>
        </Scanner>
      )}
    </Welcome>
  );
}
