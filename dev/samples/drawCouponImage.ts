import JsBarcode from 'jsbarcode';

import { splitCodeIntoRows } from '../../src/domain/benefits/couponCode';
import { ILLUSTRATIONS, type IllustrationName } from './illustrations';

interface CouponImageOptions {
  illustration: IllustrationName;
  language: 'en' | 'ko';
  place: string;
  title: string;
  code: string;
  /** YYYY-MM-DD. */
  expiresOn: string;
}

type Context = CanvasRenderingContext2D;

export const COUPON_IMAGE_SIZE = { width: 720, height: 1240 };

const FRAME_WIDTH = 28;
const ILLUSTRATION_SIZE = COUPON_IMAGE_SIZE.width;
const CONTENT_LEFT = 72;
const CONTENT_WIDTH = COUPON_IMAGE_SIZE.width - 2 * CONTENT_LEFT;
const ANCHOR_X = {
  left: CONTENT_LEFT,
  center: COUPON_IMAGE_SIZE.width / 2,
  right: CONTENT_LEFT + CONTENT_WIDTH,
};
const TEXT_STYLES = {
  label: { font: '30px Pretendard-Regular', fillStyle: '#55555A' },
  value: { font: '30px Pretendard-Regular', fillStyle: '#1C1C1E' },
  title: { font: '42px Pretendard-Bold', fillStyle: '#1C1C1E' },
  code: { font: '38px Pretendard-SemiBold', fillStyle: '#1C1C1E' },
};
const LABELS = {
  en: { place: 'Redeem at', expiry: 'Valid until' },
  ko: { place: '교환처', expiry: '유효기간' },
};

function drawText(
  context: Context,
  text: string,
  style: keyof typeof TEXT_STYLES,
  textAlign: keyof typeof ANCHOR_X,
  baselineY: number,
) {
  Object.assign(context, TEXT_STYLES[style], { textAlign });
  context.fillText(text, ANCHOR_X[textAlign], baselineY, CONTENT_WIDTH);
}

async function drawBackground(context: Context, name: IllustrationName) {
  const { url, frameColor } = ILLUSTRATIONS[name];
  const { width, height } = COUPON_IMAGE_SIZE;
  const illustration = new Image();
  illustration.src = url;
  await illustration.decode();

  context.fillStyle = frameColor;
  context.fillRect(0, 0, width, height);
  context.drawImage(illustration, 0, 0, ILLUSTRATION_SIZE, ILLUSTRATION_SIZE);
  context.fillStyle = '#FFFFFF';
  context.roundRect(
    FRAME_WIDTH,
    ILLUSTRATION_SIZE,
    width - 2 * FRAME_WIDTH,
    height - ILLUSTRATION_SIZE - FRAME_WIDTH,
    28,
  );
  context.fill();
}

function drawBarcode(context: Context, code: string, top: number) {
  const barcode = document.createElement('canvas');
  JsBarcode(barcode, code, {
    format: 'CODE128',
    displayValue: false,
    width: 4,
    height: 130,
    margin: 0,
  });
  const width = Math.min(barcode.width, CONTENT_WIDTH);
  const left = ANCHOR_X.center - width / 2;
  context.drawImage(barcode, left, top, width, barcode.height);
}

/** Draws a gifticon with a scannable Code 128 barcode. Resolves to a PNG data URL. */
export async function drawCouponImage({
  illustration,
  language,
  place,
  title,
  code,
  expiresOn,
}: CouponImageOptions): Promise<string> {
  await Promise.all(
    Object.values(TEXT_STYLES).map(({ font }) => document.fonts.load(font)),
  );
  const canvas = document.createElement('canvas');
  const context = Object.assign(canvas, COUPON_IMAGE_SIZE).getContext('2d')!;
  const groupedCode = splitCodeIntoRows(code).flat().join(' ');

  // Spacing separates the periods of a date from its digits for text recognition.
  context.fontKerning = 'none';
  context.letterSpacing = '1px';
  await drawBackground(context, illustration);
  drawText(context, place, 'label', 'left', 784);
  drawText(context, title, 'title', 'left', 842);
  drawBarcode(context, code, 880);
  drawText(context, groupedCode, 'code', 'center', 1060);
  drawText(context, LABELS[language].place, 'label', 'left', 1126);
  drawText(context, place, 'value', 'right', 1126);
  drawText(context, LABELS[language].expiry, 'label', 'left', 1174);
  drawText(context, expiresOn.replaceAll('-', '.'), 'value', 'right', 1174);
  return canvas.toDataURL('image/png');
}
