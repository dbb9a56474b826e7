import { readFileSync } from 'node:fs';
import type { TestInstance } from 'test-renderer';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { queryAllByType } from './queries';

// A bar's start and width in modules: "M10 0h2v1H10z"
const BAR_SUBPATH = /M(\d+) 0h(\d+)v1H\1z/g;
const PIXELS_PER_MODULE = 3;
const IMAGE_HEIGHT = 20;

// zxing-wasm downloads its WebAssembly file from a CDN by default.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

/** react-native-svg passes a fill to the native view as a 32-bit ARGB integer. */
function getFillColor(shape: TestInstance): string {
  const argb = shape.props.fill.payload.toString(16).padStart(8, '0');
  return `#${argb.slice(2)}${argb.slice(0, 2)}`;
}

/** Paints the SVG in container and returns the #rrggbbaa color of each module. */
export function rasterizeBarcode(container: TestInstance): string[] {
  const [background] = queryAllByType('RNSVGRect', container);
  const [bars] = queryAllByType('RNSVGPath', container);
  const colors = new Array<string>(Number(background.props.width)).fill(
    getFillColor(background),
  );
  for (const [, start, width] of bars.props.d.matchAll(BAR_SUBPATH)) {
    colors.fill(
      getFillColor(bars),
      Number(start),
      Number(start) + Number(width),
    );
  }
  return colors;
}

export async function scanBarcode(container: TestInstance) {
  const colors = rasterizeBarcode(container);
  const rowHex = colors
    .map(color => color.slice(1).repeat(PIXELS_PER_MODULE))
    .join('');
  const results = await readBarcodes({
    data: new Uint8ClampedArray(
      Buffer.from(rowHex.repeat(IMAGE_HEIGHT), 'hex'),
    ),
    width: colors.length * PIXELS_PER_MODULE,
    height: IMAGE_HEIGHT,
    colorSpace: 'srgb',
  });
  return results.map(({ symbology, text }) => ({ symbology, text }));
}
