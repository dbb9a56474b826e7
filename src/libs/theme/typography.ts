import type { TextStyle } from 'react-native';
import { human } from 'react-native-typography';

/** Each weight is its own family; fontWeight on a bundled font selects a system font on Android. */
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  monospace: 'JetBrainsMono-Bold',
};

function getMetrics({ fontSize, lineHeight }: TextStyle) {
  return { fontSize: Number(fontSize), lineHeight };
}

export const TYPE_SCALE = {
  code: { fontSize: 32, lineHeight: 42 },
  largeTitle: getMetrics(human.title1Object),
  ticketTitle: { fontSize: 24, lineHeight: 31 },
  title: getMetrics(human.title3Object),
  body: getMetrics(human.bodyObject),
  callout: getMetrics(human.calloutObject),
  subhead: getMetrics(human.subheadObject),
  label: { fontSize: 14, lineHeight: 18 },
  footnote: getMetrics(human.footnoteObject),
  caption: getMetrics(human.caption1Object),
};

/** The font scale limit of text in fixed positions: the header, tab bar and artwork. */
export const CHROME_MAX_FONT_SCALE = 1.2;

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 40;

/** Body text doubles. Headings grow less, as the system's own do, so that their words still fit. */
export function getMaxFontScale(size: keyof typeof TYPE_SCALE): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TYPE_SCALE[size].fontSize);
}
