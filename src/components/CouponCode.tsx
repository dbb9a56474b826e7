import { StyleSheet, View } from 'react-native';

import { splitCodeIntoRows } from '../domain/benefits/couponCode';
import type { ColorName } from '../libs/theme/colors';
import { AppText } from './AppText';

interface Props {
  code: string;
  color: ColorName;
}

/** Wraps between groups. A screen reader spells the code instead of reading it as a quantity. */
export function CouponCode({ code, color }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={[...code].join(' ')}
      style={styles.code}
    >
      {splitCodeIntoRows(code).map((groups, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {groups.map((group, groupIndex) => (
            <AppText
              key={groupIndex}
              size="code"
              font="monospace"
              color={color}
              align="center"
              style={styles.group}
            >
              {group}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'stretch' },
  row: {
    columnGap: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  group: { flexShrink: 1, maxWidth: '100%' },
});
