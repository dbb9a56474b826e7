import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { encodeCode128 } from '../domain/benefits/barcode';
import { useTheme } from '../libs/theme/useTheme';

// "11" in "0110"
const BAR = /1+/g;

interface Props {
  payload: string;
  maxWidth: number;
  height: number;
}

/** A whole number of physical pixels per module keeps the bar edges sharp. */
function getModuleWidth(maxWidth: number, moduleCount: number): number {
  const exactWidth = maxWidth / moduleCount;
  const pixelCount = Math.floor(exactWidth * PixelRatio.get());
  return pixelCount > 0 ? pixelCount / PixelRatio.get() : exactWidth;
}

export function Barcode({ payload, maxWidth, height }: Props) {
  const { colors } = useTheme();
  const modules = useMemo(() => encodeCode128(payload), [payload]);
  const barsPath = [...modules.matchAll(BAR)]
    .map(bar => `M${bar.index} 0h${bar[0].length}v1H${bar.index}z`)
    .join('');

  return (
    <Svg
      aria-hidden
      width={modules.length * getModuleWidth(maxWidth, modules.length)}
      height={height}
      viewBox={`0 0 ${modules.length} 1`}
      preserveAspectRatio="none"
    >
      <Rect width={modules.length} height={1} fill={colors.white} />
      <Path d={barsPath} fill={colors.black} />
    </Svg>
  );
}
