const MID_GRAY = 128;

function isMostlyDark({ data, width, height }: ImageData): boolean {
  let darkPixelCount = 0;
  // The green channel of each RGBA pixel approximates its luminance.
  for (let index = 1; index < data.length; index += 4) {
    darkPixelCount += data[index] < MID_GRAY ? 1 : 0;
  }
  return darkPixelCount > (width * height) / 2;
}

/** Returns the image with its colors inverted if it is mostly dark, and unchanged otherwise. */
export async function invertDarkImage(image: Blob): Promise<Blob> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();

  if (isMostlyDark(context.getImageData(0, 0, width, height))) {
    context.globalCompositeOperation = 'difference';
    context.fillRect(0, 0, width, height);
  }
  return canvas.convertToBlob();
}
