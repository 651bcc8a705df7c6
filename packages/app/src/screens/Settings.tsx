import Constants from "expo-constants";
import { useState, type ReactNode } from "react";
import { useLinked } from "../hooks/useAccount";
import { useBacklog } from "../hooks/useDelivery";
import { useSettings } from "../hooks/useSettings";
import { useTask } from "../hooks/useTask";
import { MODES } from "../state/recorder/statusWording";
import { leaveQuestion } from "../state/sending/questions";
import { refreshPairing, signOut, unlink } from "../state/session/link";
import { reportOutcome } from "../state/session/problems";
import type { Settings as Values } from "../state/session/settings";
import { confirm } from "../ui/Confirm";
import { dateAndTime, officeName } from "../ui/format";
import { ActionRow, FactRow, Group, SwitchRow } from "../ui/Group";
import { Labelled } from "../ui/Layout";
import { Page } from "../ui/Page";
import { Segments } from "../ui/Segments";

const QUALITIES = [
  { value: "standard", label: "Standard" },
  { value: "high", label: "High" },
] as const;

export default function Settings(): ReactNode {
  const {
    account,
    serverUrl,
    pairing: { profile },
  } = useLinked();
  const values = useSettings();
  const backlog = useBacklog();
  const [syncedAt, setSyncedAt] = useState<string>();
  const [syncing, runSync] = useTask("office");
  const [, runLeave] = useTask();

  const change = (changes: Partial<Values>): Promise<void> =>
    reportOutcome("save", account.settings.change(changes));

  async function sync(): Promise<void> {
    account.outbox.syncNow();
    await Promise.all([account.status.refresh(), refreshPairing(account)]);
    setSyncedAt(new Date().toISOString());
  }

  async function askToLeave(action: string, leave: () => Promise<void>): Promise<void> {
    if (await confirm(leaveQuestion(action, account.dictations.all()))) await leave();
  }

  return (
    <Page>
      <Group>
        <SwitchRow
          icon="gesture-tap-hold"
          label="Push-to-talk"
          value={values.pushToTalk}
          onChange={(pushToTalk) => change({ pushToTalk })}
        />
      </Group>
      <Labelled label="Default mode">
        <Segments
          label="Default mode"
          options={Object.values(MODES)}
          value={values.defaultMode}
          onChange={(defaultMode) => change({ defaultMode })}
        />
      </Labelled>
      <Labelled label="Audio quality" hint="For new recordings. High sends twice as much data.">
        <Segments
          label="Audio quality"
          options={QUALITIES}
          value={values.quality}
          onChange={(quality) => change({ quality })}
        />
      </Labelled>
      <Labelled label="Sending" hint={backlog || (syncedAt && `Synced ${dateAndTime(syncedAt)}`)}>
        <Group>
          <SwitchRow
            icon="wifi"
            label="Wi-Fi only"
            value={values.wifiOnly}
            onChange={(wifiOnly) => change({ wifiOnly })}
          />
          <ActionRow
            icon="sync"
            label="Sync now"
            disabled={syncing}
            onPress={() => runSync(sync)}
          />
        </Group>
      </Labelled>
      <Labelled label="Office">
        <Group>
          <FactRow label="Signed in as" value={profile.displayName || profile.authorCode} />
          <FactRow label="Server" value={officeName(serverUrl)} />
          <FactRow label="Server version" value={profile.serverVersion} />
          <FactRow label="App version" value={Constants.expoConfig?.version ?? ""} />
        </Group>
      </Labelled>
      <Group>
        <ActionRow
          icon="link-off"
          color="error"
          label="Unlink server"
          onPress={() => runLeave(() => askToLeave("Unlink", unlink))}
        />
        <ActionRow
          icon="logout"
          color="error"
          label="Sign out"
          onPress={() => runLeave(() => askToLeave("Sign out", signOut))}
        />
      </Group>
    </Page>
  );
}
