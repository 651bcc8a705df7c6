import type { Attachment, Dictation } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Image, type ImageProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFileUri } from "../../hooks/useFileUri";
import { usePhotos } from "../../hooks/usePhotos";
import { useOwnCause } from "../../hooks/useProblem";
import { platformInfo } from "../../services/device/platformInfo";
import { photoHint } from "../../state/dictations/photoWording";
import { reportOutcome } from "../../state/session/problems";
import { Button } from "../../ui/Button";
import { Labelled, Line } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";

const SOURCES = [
  { source: "camera", label: "Take photo", icon: "camera-outline" },
  { source: "library", label: "Choose photos", icon: "image-outline" },
] as const;

export function PhotoEditor({ draft }: { draft: Dictation }): ReactNode {
  const [status, add] = usePhotos(draft);
  const cause = useOwnCause();
  return (
    <Labelled
      label={`Photos (${draft.attachments.length} of ${LIMITS.photos})`}
      hint={photoHint(status, platformInfo.permissionHelp)}
    >
      {draft.attachments.length > 0 && <Thumbnails dictation={draft} />}
      <Line wrap>
        {SOURCES.filter(({ source }) => !status.denied[source]).map(({ source, ...face }) => (
          <Button
            key={source}
            fill
            look="soft"
            {...face}
            disabled={status.room <= 0}
            onPress={() => reportOutcome(cause, add(source))}
          />
        ))}
      </Line>
    </Labelled>
  );
}

export function Thumbnails({ dictation }: { dictation: Dictation }): ReactNode {
  return (
    <Line wrap>
      {dictation.attachments.map((photo, index) => (
        <Tap
          key={photo.id}
          aria-label={`Photo ${index + 1}`}
          onPress={() => router.navigate(`/photo/${dictation.id}/${photo.id}`)}
          style={styles.frame}
        >
          <Picture photo={photo} />
        </Tap>
      ))}
    </Line>
  );
}

export function Picture({ photo, ...image }: ImageProps & { photo: Attachment }): ReactNode {
  const uri = useFileUri(photo.path);
  return uri ? <Image {...image} source={{ uri }} style={styles.picture} /> : null;
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: theme.size.thumbnail,
    height: theme.size.thumbnail,
    overflow: "hidden",
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.well,
  },
  picture: { flex: 1 },
}));
