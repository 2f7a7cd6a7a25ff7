import sharp from "sharp";
import { confirmDialog, pressButton } from "./actions.js";

export async function createPhotoFile({ width = 800, height = 600, orientation = 1 } = {}) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: "teal" } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

export async function addPhotos(page, files) {
  await pressButton(page, "Add photo");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    confirmDialog(page, "Choose from library"),
  ]);
  await fileChooser.setFiles(files);
}
