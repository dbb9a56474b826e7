import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import {
  FlatList,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { SCREEN_MARGIN } from '../libs/theme/layout';
import type { Benefit } from '../types/benefit.types';
import { SectionTitle } from './Section';

const ROW_EXIT = FadeOut.duration(180);
const ROW_SHIFT = LinearTransition.duration(220);
/** Lets the last row scroll above the floating button and the snackbar. */
const BOTTOM_CLEARANCE = 88;
/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 5;

export interface BenefitSection {
  title: string;
  benefits: Benefit[];
}

/** A section title or a row. */
type Item = string | Benefit;

interface Props {
  sections: BenefitSection[];
  renderRow(benefit: Benefit): ReactElement;
  /** False for search results, which change with every keystroke. */
  isAnimated: boolean;
  header?: ReactElement;
  footer?: ReactElement;
}

function getIdentityKey(item: Item): string {
  return typeof item === 'string' ? item : item.id;
}

/** A keystroke then updates the mounted rows instead of replacing them. */
function getIndexKey(_item: Item, index: number): string {
  return String(index);
}

function BenefitListView({
  sections,
  renderRow,
  isAnimated,
  header,
  footer,
}: Props) {
  const items = useMemo(
    () =>
      sections.flatMap(({ title, benefits }): Item[] =>
        benefits.length > 0 ? [title, ...benefits] : [],
      ),
    [sections],
  );

  const [scrolledItems, setScrolledItems] = useState<Item[] | null>(null);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => {
      if (typeof item === 'string') {
        return (
          <View style={styles.sectionTitle}>
            <SectionTitle title={item} />
          </View>
        );
      }
      return isAnimated ? (
        <Animated.View exiting={ROW_EXIT} style={styles.row}>
          {renderRow(item)}
        </Animated.View>
      ) : (
        <View style={styles.row}>{renderRow(item)}</View>
      );
    },
    [isAnimated, renderRow],
  );

  const listProps = {
    data: items,
    renderItem,
    initialNumToRender: 7,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    ListHeaderComponent: header,
    ListFooterComponent: footer,
    contentContainerStyle: styles.content,
  } as const;

  if (!isAnimated) {
    return (
      <FlatList
        {...listProps}
        keyExtractor={getIndexKey}
        // A keystroke renders only the visible rows; scrolling brings in the rest.
        windowSize={scrolledItems === items ? WINDOW_SIZE : 1}
        onScrollBeginDrag={() => setScrolledItems(items)}
      />
    );
  }
  return (
    <LayoutAnimationConfig skipExiting>
      <Animated.FlatList
        {...listProps}
        keyExtractor={getIdentityKey}
        windowSize={WINDOW_SIZE}
        itemLayoutAnimation={ROW_SHIFT}
        // On Android, clipping makes the last row blink during a removal.
        removeClippedSubviews={false}
      />
    </LayoutAnimationConfig>
  );
}

export const BenefitList = memo(BenefitListView);

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_CLEARANCE },
  sectionTitle: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  row: { paddingBottom: 10, paddingHorizontal: SCREEN_MARGIN },
});
