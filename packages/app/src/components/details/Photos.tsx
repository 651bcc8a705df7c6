import type { Attachment, Dictation } from "@dictation/delivery";
import { messageOf, LIMITS } from "@dictation/protocol";
import { useEffect, useState, type ReactNode } from "react";
import { Image, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAccount } from "../../hooks/useAccount";
import { useFileUri } from "../../hooks/useFileUri";
import { usePhotosUnderWay } from "../../hooks/usePhotos";
import { useIsForeground } from "../../hooks/useSession";
import { deniedSources, pickPhotos, type PhotoSource } from "../../services/device/photoPicker";
import { platformInfo } from "../../services/device/platformInfo";
import { NOT_AN_IMAGE } from "../../state/dictations/draftPhotos";
import { reportProblem } from "../../state/session/problems";
import { Button } from "../../ui/Button";
import { confirm } from "../../ui/Confirm";
import { counted } from "../../ui/format";
import { Icon } from "../../ui/Icon";
import { Labelled, Line } from "../../ui/Layout";
import { Tap } from "../../ui/Tap";

/** A draft's photos: add from the camera or the library, tap to delete. */
export function PhotoEditor({ draft: { id, attachments } }: { draft: Dictation }): ReactNode {
  const { photos } = useAccount();
  const underWay = usePhotosUnderWay(id);
  const foreground = useIsForeground();
  const [denied, setDenied] = useState({ camera: false, library: false });
  const room = LIMITS.photos - attachments.length - underWay;

  useEffect(() => {
    if (foreground) deniedSources().then(setDenied, reportProblem);
  }, [foreground]);

  async function add(source: PhotoSource): Promise<void> {
    const uris = await pickPhotos(source, room).catch((error: unknown) =>
      Promise.reject(new Error(source === "library" ? NOT_AN_IMAGE : messageOf(error))),
    );
    if (uris) return photos.attach(id, uris);
    setDenied({ ...denied, camera: true });
    if (!denied.library) await add("library");
  }

  async function remove(photo: Attachment): Promise<void> {
    const agreed = await confirm({
      title: "Delete this photo?",
      message: "It is removed from this dictation.",
      action: "Delete",
    });
    if (agreed) await photos.remove(id, photo);
  }

  function hint(): string | undefined {
    if (underWay > 0) return `Adding ${counted(underWay, "photo")}…`;
    if (room <= 0) return `Limit reached: a dictation has at most ${LIMITS.photos} photos.`;
    if (denied.camera) return `Camera access is off. ${platformInfo.permissionHelp}`;
    if (denied.library) return `Photo library access is off. ${platformInfo.permissionHelp}`;
  }

  return (
    <Labelled label={`Photos (${attachments.length} of ${LIMITS.photos})`} hint={hint()}>
      {attachments.length > 0 && (
        <Line wrap>
          {attachments.map((photo, index) => (
            <Tap
              key={photo.id}
              aria-label={`Delete photo ${index + 1}`}
              onPress={() => remove(photo).catch(reportProblem)}
            >
              <Thumbnail photo={photo} number={index + 1} />
              <View style={styles.cross}>
                <Icon name="close" size={16} />
              </View>
            </Tap>
          ))}
        </Line>
      )}
      <Line wrap>
        {SOURCES.filter(({ source }) => !denied[source]).map(({ source, ...face }) => (
          <Button
            key={source}
            look="soft"
            {...face}
            disabled={room <= 0}
            onPress={() => add(source).catch(reportProblem)}
          />
        ))}
      </Line>
    </Labelled>
  );
}

const SOURCES = [
  { source: "camera", label: "Take photo", icon: "camera-outline" },
  { source: "library", label: "Choose photos", icon: "image-outline" },
] as const;

export function Thumbnail({ photo, number }: { photo: Attachment; number: number }): ReactNode {
  const uri = useFileUri(photo.path);
  return (
    <View style={styles.frame}>
      {uri ? (
        <Image accessible aria-label={`Photo ${number}`} source={{ uri }} style={styles.picture} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    width: theme.size.thumbnail,
    height: theme.size.thumbnail,
    overflow: "hidden",
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.well,
  },
  picture: { flex: 1 },
  cross: {
    position: "absolute",
    top: theme.space.xs,
    right: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.card,
  },
}));
