import { LIMITS } from "@dictation/protocol";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

export type PhotoSource = "camera" | "library";

const JPEG_QUALITY = 0.8;

/** The sources that the user has said no to. It asks nothing. */
export async function deniedSources(): Promise<Record<PhotoSource, boolean>> {
  const isDenied = ({ granted, canAskAgain }: ImagePicker.PermissionResponse): boolean =>
    !granted && !canAskAgain;
  return {
    camera: isDenied(await ImagePicker.getCameraPermissionsAsync()),
    // Android's picker needs no permission, and we declare none, which would read as a denial.
    library: Platform.OS === "ios" && isDenied(await ImagePicker.getMediaLibraryPermissionsAsync()),
  };
}

/** The picker's own copies, which the caller discards. Null if the camera is not allowed. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<string[] | null> {
  if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return null;
  const { assets } = await (source === "camera"
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }));
  return (assets ?? []).map((asset) => asset.uri);
}

/** Always encodes anew: that writes the upright pixels alone, without EXIF and its location. */
export async function toSmallJpeg(uri: string): Promise<string> {
  // Unlike `resize`, bounds never enlarge, and a 200-megapixel photo is never whole in memory.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: LIMITS.photoLongEdge,
    maxHeight: LIMITS.photoLongEdge,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}
