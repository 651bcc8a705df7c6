import type { Dictation } from "@dictation/delivery";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "../../hooks/useAccount";
import { useRecipientName } from "../../hooks/useDelivery";
import { reportProblem } from "../../state/session/problems";
import { Icon, type IconName } from "../../ui/Icon";
import { Line } from "../../ui/Layout";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";
import { Key } from "./Key";

/** Whom the dictation is for and about, with the way to its details and its priority. */
export function DraftBar({ draft }: { draft: Dictation }): ReactNode {
  const { dictations } = useAccount();
  const { id, priority, barcode } = draft;
  return (
    <View style={styles.bar}>
      <View style={styles.facts}>
        <Fact icon="account-outline" text={useRecipientName(draft)} />
        {barcode ? <Fact icon="barcode" text={barcode} /> : null}
      </View>
      <Key
        role="switch"
        aria-checked={priority}
        label="Priority"
        icon={priority ? "flag" : "flag-outline"}
        ink={priority ? "caution" : "text"}
        onPress={() =>
          dictations.editDraft(id, (it) => ({ priority: !it.priority })).catch(reportProblem)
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
  facts: { flex: 3.5 },
}));
