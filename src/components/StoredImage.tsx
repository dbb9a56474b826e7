import { Image, type ImageProps } from 'react-native';

import { useServices } from '../hooks/useServices';

interface Props extends Omit<ImageProps, 'source'> {
  imagePath: string;
}

/** By default, Android decodes the image at its displayed size. */
export function StoredImage({ imagePath, ...imageProps }: Props) {
  const { imageStorage } = useServices().adapters;
  return (
    <Image
      accessibilityIgnoresInvertColors
      resizeMethod="resize"
      source={{ uri: imageStorage.getImageUri(imagePath) }}
      {...imageProps}
    />
  );
}
