/**
 * In a browser, Expo's picker drops a whole selection for one file without a type, and its
 * manipulator turns a transparent ground black.
 */

import { LIMITS } from "@dictation/protocol";
import { JPEG_QUALITY, type PhotoPicker } from "./contracts";

export const photoPicker: PhotoPicker = {
  deniedSources: async () => ({ camera: false, library: false }),

  pick: (source) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        accept: "image/*",
        hidden: true,
        multiple: source === "library",
      });
      if (source === "camera") input.capture = "environment";
      input.onchange = input.oncancel = () => {
        input.remove();
        resolve(
          Array.from(input.files!, (it) => ({ uri: URL.createObjectURL(it), name: it.name })),
        );
      };
      document.body.appendChild(input).click();
    }),

  async toSmallJpeg(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await new Promise((onload, onerror) => Object.assign(image, { onload, onerror }));
    const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(image.width, image.height));
    const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
    const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
    const context = canvas.getContext("2d")!;
    context.fillStyle = "white";
    context.imageSmoothingQuality = "high";
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
    return URL.createObjectURL(
      await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
    );
  },
};
