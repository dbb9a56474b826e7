import Svg, { G, Path } from 'react-native-svg';

import type { ColorName } from '../libs/theme/colors';
import { useTheme } from '../libs/theme/useTheme';

const TICKET_PATH =
  'M5 0h26a5 5 0 0 1 5 5v4.5a3.5 3.5 0 0 0 0 7V21a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5v-4.5a3.5 3.5 0 0 0 0-7V5a5 5 0 0 1 5-5z';
const HANDS_PATH = 'M17 6.5V14h6.5';

interface Props {
  ticketColor?: ColorName;
  handsColor?: ColorName;
}

/** The logo as an SVG group of 36 by 26 units. */
export function LogoShape({
  ticketColor = 'brand',
  handsColor = 'onBrand',
}: Props) {
  const { colors } = useTheme();
  return (
    <G>
      <Path d={TICKET_PATH} fill={colors[ticketColor]} />
      <Path
        d={HANDS_PATH}
        fill="none"
        stroke={colors[handsColor]}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

export function Logo({ width, ...shapeProps }: Props & { width: number }) {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 26) / 36}
      viewBox="0 0 36 26"
    >
      <LogoShape {...shapeProps} />
    </Svg>
  );
}
