import type { Dictation } from "@dictation/delivery";
import { subjectOf } from "@dictation/protocol";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useNow } from "../../hooks/useNow";
import { useTexts } from "../../hooks/useTexts";
import { firstWords, titleOf } from "../../state/dictations/labels";
import { Chip } from "../../ui/Chip";
import { counted, dayAndTime } from "../../ui/format";
import { Icon } from "../../ui/Icon";
import { Card, Line } from "../../ui/Layout";
import type { Colors } from "../../ui/palette";
import { Txt } from "../../ui/Txt";

interface DictationCardProps extends PropsWithChildren {
  dictation: Dictation;
  facts: string[];
  edge?: keyof Colors;
}

/** A list card's title and facts. The last line is the list's own. */
export function DictationCard({ dictation, facts, edge, children }: DictationCardProps): ReactNode {
  const { kind, hasText, barcode, priority, attachments } = dictation;
  const subject = subjectOf(dictation);
  const photos = attachments.length > 0 ? counted(attachments.length, "photo") : [];
  return (
    <Card edge={edge}>
      <Txt kind="title" numberOfLines={3}>
        {kind === "memo" && hasText ? <FirstWords memo={dictation} /> : titleOf(dictation)}
      </Txt>
      {subject ? (
        <Line>
          {barcode ? <Icon name="barcode" color="muted" size={16} /> : null}
          <Txt fill kind="detail" numberOfLines={3}>
            {subject}
          </Txt>
        </Line>
      ) : null}
      <Line wrap>
        {priority && <Chip label="Priority" tone="caution" icon="flag" />}
        <Txt kind="detail" color="muted">
          {facts.concat(photos).join(" · ")}
        </Txt>
      </Line>
      {children}
    </Card>
  );
}

function FirstWords({ memo }: { memo: Dictation }): ReactNode {
  const texts = useTexts(memo);
  return (texts && firstWords(texts.edited || texts.recognized)) || titleOf(memo);
}

export function TimeOfDay({ at }: { at: string }): ReactNode {
  return (
    <Txt kind="caption" color="muted" style={styles.time}>
      {dayAndTime(at, useNow())}
    </Txt>
  );
}

const styles = StyleSheet.create({ time: { marginLeft: "auto" } });
