const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'heic'] as const;

export type ImageExtension = (typeof IMAGE_EXTENSIONS)[number];

/** Defaults to 'jpg': decoders identify the format by content, but iOS requires an extension. */
export function getImageExtension(mimeTypeOrFileName: string): ImageExtension {
  return (
    IMAGE_EXTENSIONS.find(extension =>
      mimeTypeOrFileName.endsWith(extension),
    ) ?? 'jpg'
  );
}
