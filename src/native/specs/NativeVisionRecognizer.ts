import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The bounding box is a fraction of the image size, with the origin at the bottom left. */
export type VisionLine = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

export type VisionBarcode = {
  /** The raw value of a VNBarcodeSymbology, for example "VNBarcodeSymbologyQR". */
  symbology: string;
  value: string;
};

export type VisionResult = {
  imageWidth: number;
  imageHeight: number;
  lines: VisionLine[];
  barcodes: VisionBarcode[];
};

export interface Spec extends TurboModule {
  recognizeImage(imageUri: string): Promise<VisionResult>;
}

/** null on Android. */
export default TurboModuleRegistry.get<Spec>('VisionRecognizer');
