import type { Dictation } from "@dictation/delivery";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useNow } from "../../hooks/useNow";
import { titleOf } from "../../state/dictations/labels";
import { Chip } from "../../ui/Chip";
import { counted } from "../../ui/format";
import { Icon } from "../../ui/Icon";
import { Card, Line } from "../../ui/Layout";
import type { Colors } from "../../ui/palette";
import { Txt } from "../../ui/Txt";

const MINUTE_MS = 60_000;

interface DictationCardProps extends PropsWithChildren {
  dictation: Dictation;
  facts: string[];
  edge?: keyof Colors;
}

/** A list card's title and facts. The last line is the list's own. */
export function DictationCard({ dictation, facts, edge, children }: DictationCardProps): ReactNode {
  const photos = dictation.attachments.length;
  return (
    <Card edge={edge}>
      <Txt kind="title" numberOfLines={3}>
        {titleOf(dictation)}
      </Txt>
      <Line wrap>
        {dictation.priority && <Chip label="Priority" tone="caution" icon="flag" />}
        <Txt kind="detail" color="muted">
          {facts.concat(photos > 0 ? counted(photos, "photo") : []).join(" · ")}
        </Txt>
      </Line>
      <BarcodeLine barcode={dictation.barcode} />
      {children}
    </Card>
  );
}

function BarcodeLine({ barcode }: Pick<Dictation, "barcode">): ReactNode {
  if (!barcode) return null;
  return (
    <Line>
      <Icon name="barcode" color="muted" size={16} />
      <Txt fill kind="detail" color="muted" numberOfLines={3}>
        {barcode}
      </Txt>
    </Line>
  );
}

export function Age({ since }: { since: string }): ReactNode {
  const now = useNow();
  const isFresh = now.getTime() - Date.parse(since) < MINUTE_MS;
  return (
    <Txt kind="caption" color="muted" style={styles.age}>
      {isFresh ? "Just now" : formatDistanceStrict(since, now, { addSuffix: true })}
    </Txt>
  );
}

const styles = StyleSheet.create({ age: { marginLeft: "auto" } });
