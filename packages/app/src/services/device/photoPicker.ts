import { LIMITS } from "@dictation/protocol";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { JPEG_QUALITY, type PhotoPicker } from "./contracts";

export const photoPicker: PhotoPicker = {
  async deniedSources() {
    const isDenied = ({ granted, canAskAgain }: ImagePicker.PermissionResponse): boolean =>
      !granted && !canAskAgain;
    return {
      camera: isDenied(await ImagePicker.getCameraPermissionsAsync()),
      // Android's picker needs no permission, and we declare none, which would read as a denial.
      library:
        Platform.OS === "ios" && isDenied(await ImagePicker.getMediaLibraryPermissionsAsync()),
    };
  },

  async pick(source, most) {
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
      return null;
    const { assets } = await (source === "camera"
      ? ImagePicker.launchCameraAsync()
      : ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: true,
          selectionLimit: most,
        }));
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName }));
  },

  async toSmallJpeg(uri) {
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
  },
};
