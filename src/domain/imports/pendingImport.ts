import type { BenefitSource, CalendarDate } from '../../types/benefit.types';
import type { ExtractionResult } from '../../types/extraction.types';
import type { PendingImport } from '../../types/import.types';
import type { DecodedBarcode } from '../../types/recognition.types';
import { extractBenefitFields } from '../extraction/extractBenefitFields';

function selectLinearBarcode(
  barcodes: DecodedBarcode[],
  code: string | null | undefined,
): DecodedBarcode | undefined {
  const linearBarcodes = barcodes.filter(({ format }) => format !== 'matrix');
  return (
    linearBarcodes.find(({ value }) => value === code) ??
    linearBarcodes.find(({ format }) => format === 'code128') ??
    linearBarcodes[0]
  );
}

/** A decoded linear barcode takes precedence over the recognized number: OCR can misread a digit. */
export function extractImportFields(
  { sourceText, barcodes }: Pick<PendingImport, 'sourceText' | 'barcodes'>,
  today: CalendarDate,
): ExtractionResult {
  const fields = extractBenefitFields(sourceText ?? '', today);
  const barcode = selectLinearBarcode(barcodes, fields.code);
  return { ...fields, code: barcode?.value ?? fields.code };
}

export function toBenefitSource(
  pendingImport: PendingImport,
  confirmedCode: string | null,
): BenefitSource {
  const barcode = selectLinearBarcode(pendingImport.barcodes, confirmedCode);
  const isImage = pendingImport.imagePath !== null;
  return {
    sourceType: isImage ? 'image' : 'text',
    // Text recognized in an image is not kept: it would outlive the image's deletion.
    sourceText: isImage ? null : pendingImport.sourceText,
    imagePath: pendingImport.imagePath,
    imageAspectRatio: pendingImport.imageAspectRatio,
    decodedCode128: barcode?.format === 'code128' ? barcode.value : null,
  };
}
