/** The row above the key card. It keeps its height whatever it shows, so that nothing else moves. */

import { hasMark } from "@dictation/audio";
import type { Dictation } from "@dictation/delivery";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { mishapText, noticeText } from "../../state/recorder/noticeWording";
import { reportText } from "../../state/recorder/statusWording";
import { dismissProblem } from "../../state/session/problems";
import { Icon } from "../../ui/Icon";
import { Tap } from "../../ui/Tap";
import { isTall } from "../../ui/theme";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";
import { DeleteKey, MarkEndKey, MarkKeys, SpeedKey } from "./ExtraKeys";
import { CommandKey, Key } from "./Key";

interface MessageRowProps extends PropsWithChildren, Pick<Dictation, "kind"> {
  /** A failure elsewhere in the app, on a screen that has no room for a banner. */
  problem?: string;
}

/** `children` are further keys for More. */
export function MessageRow({ kind, problem, children }: MessageRowProps): ReactNode {
  const recorder = useRecorder();
  const notice = useRecorderView(({ notice: it, mishaps }) =>
    it === "mishaps" ? mishapText(mishaps, recorder.sampleRate) : it && noticeText(it, kind),
  );
  const isMarking = useRecorderView(({ marks }) => hasMark(marks));
  const [showsMore, setShowsMore] = useMore();

  function content(): ReactNode {
    if (showsMore) {
      return (
        <>
          <MarkEndKey />
          {children}
          <DeleteKey />
        </>
      );
    }
    if (notice)
      return <Notice text={notice} onDismiss={() => recorder.send({ type: "dismissNotice" })} />;
    if (problem) return <Notice text={problem} onDismiss={dismissProblem} />;
    return isMarking ? <MarkKeys /> : <LastEdit />;
  }

  return (
    <View style={styles.row}>
      <View style={styles.content}>{content()}</View>
      {(showsMore || !(notice ?? problem)) && (
        <View style={styles.fixed}>
          <SpeedKey />
        </View>
      )}
      <View style={styles.fixed}>
        <Key
          label="More"
          aria-expanded={showsMore}
          icon={showsMore ? "dots-horizontal-circle" : "dots-horizontal"}
          onPress={() => setShowsMore(!showsMore)}
        />
      </View>
    </View>
  );
}

/** More gives way as soon as the row has something else to show. */
function useMore(): [boolean, (isOpen: boolean) => void] {
  const recorder = useRecorder();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (!isOpen) return;
    const { marks, report, notice } = recorder.view;
    return recorder.subscribe(() => {
      const { view } = recorder;
      if (view.marks !== marks || view.report !== report || view.notice !== notice)
        setIsOpen(false);
    });
  }, [recorder, isOpen]);
  return [isOpen, setIsOpen];
}

function LastEdit(): ReactNode {
  const { sampleRate } = useRecorder();
  const report = useRecorderView((view) => view.report);
  const canRedo = useRecorderView((view) => view.canRedo && !view.take);
  useEffect(() => {
    if (report) AccessibilityInfo.announceForAccessibility(reportText(report, sampleRate));
  }, [report, sampleRate]);
  return (
    <>
      <Txt {...TIGHT_TEXT} numberOfLines={2} role="status" fill kind="label" style={styles.report}>
        {report && reportText(report, sampleRate)}
      </Txt>
      {canRedo && (
        <View style={styles.fixed}>
          <CommandKey label="Redo" icon="redo" disabled={false} command={{ type: "redo" }} />
        </View>
      )}
    </>
  );
}

function Notice({ text, onDismiss }: { text: string; onDismiss(): void }): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <View role="alert" style={styles.notice}>
      <Txt maxFontSizeMultiplier={TIGHT_TEXT.maxFontSizeMultiplier} style={styles.noticeText}>
        {text}
      </Txt>
      <Tap aria-label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
        <Icon name="close" size={16} />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    minHeight: theme.size.button + (isTall(runtime.screen) ? theme.space.lg : theme.space.xs),
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center" },
  fixed: { width: theme.size.button, flexDirection: "row", alignItems: "center" },
  report: { paddingHorizontal: theme.space.sm },
  notice: {
    flex: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingLeft: theme.space.sm,
    paddingRight: theme.space.xl,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.cautionTint,
  },
  noticeText: { fontSize: theme.type[isTall(runtime.screen) ? "detail" : "caption"].fontSize },
  dismiss: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: 0,
    alignItems: "flex-end",
    paddingRight: theme.space.xs,
  },
}));
