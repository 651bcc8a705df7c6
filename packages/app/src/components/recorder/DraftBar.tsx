import type { Dictation } from "@dictation/delivery";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "../../hooks/useAccount";
import { useRecipientName } from "../../hooks/useDelivery";
import { reportOutcome } from "../../state/session/problems";
import { Icon, type IconName } from "../../ui/Icon";
import { Line } from "../../ui/Layout";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";
import { Key } from "./Key";

/** Whom the dictation is for and about, with keys for its barcode, its priority and its details. */
export function DraftBar({ draft }: { draft: Dictation }): ReactNode {
  const { dictations } = useAccount();
  const { id, kind, priority, barcode } = draft;
  const recipient = useRecipientName(draft);
  // A memo goes to its author, with no details.
  if (kind === "memo") return null;
  return (
    <View style={styles.bar}>
      <View style={styles.facts}>
        <Fact icon="account-outline" text={recipient} />
        {barcode ? <Fact icon="barcode" text={barcode.replaceAll("\n", " ↵ ")} /> : null}
      </View>
      <Key
        label="Scan barcode"
        caption="Scan"
        icon="barcode-scan"
        onPress={() => router.navigate(`/draft/${id}/scan`)}
      />
      <Key
        role="switch"
        aria-checked={priority}
        label="Priority"
        icon={priority ? "flag" : "flag-outline"}
        ink={priority ? "caution" : "text"}
        onPress={() =>
          reportOutcome(
            "save",
            dictations.editDraft(id, (it) => ({ priority: !it.priority })),
          )
        }
      />
      <Key
        label="Details"
        icon="text-box-edit-outline"
        onPress={() => router.navigate(`/draft/${id}/details`)}
      />
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Line>
      <Icon name={icon} color="muted" size={16} />
      <Txt
        {...TIGHT_TEXT}
        adjustsFontSizeToFit={false}
        ellipsizeMode="middle"
        fill
        kind="detail"
        color="muted"
      >
        {text}
      </Txt>
    </Line>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: theme.space.sm },
  facts: { flex: 2.5 },
}));
