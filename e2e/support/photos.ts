/** An EXIF block that says "turn a quarter clockwise", with a note in place of a location. */
const EXIF = Buffer.concat([
  Buffer.from("Exif\0\0MM\0*"),
  Buffer.from("00000008" + "0001" + "011200030000000100060000" + "00000000", "hex"),
  Buffer.from("Ward 7"),
]);

/** A JPEG as a phone's camera saves it: on its side, with EXIF data. */
export async function cameraPhoto(page, width, height) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      Object.assign(canvas.getContext("2d"), { fillStyle: "teal" }).fillRect(
        0,
        0,
        size.width / 2,
        size.height,
      );
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const jpeg = Buffer.from(address.split(",")[1], "base64");
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, EXIF.length + 2]),
    EXIF,
    jpeg.subarray(2),
  ]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

/** A PNG whose left half is black, and whose right half is transparent. */
export async function seeThroughPng(page) {
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 64, height: 64 });
    canvas.getContext("2d").fillRect(0, 0, 32, 64);
    return canvas.toDataURL();
  });
  return {
    name: "signature.png",
    mimeType: "image/png",
    buffer: Buffer.from(address.split(",")[1], "base64"),
  };
}

export async function choosePhotos(author, files) {
  const [chooser] = await Promise.all([
    author.page.waitForEvent("filechooser"),
    author.tap("Choose photos"),
  ]);
  await chooser.setFiles(files);
}
