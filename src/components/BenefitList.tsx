import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { type ListRenderItemInfo, StyleSheet, View } from 'react-native';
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

function getItemKey(item: Item): string {
  return typeof item === 'string' ? item : item.id;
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

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Item>) =>
      typeof item === 'string' ? (
        <View style={styles.sectionTitle}>
          <SectionTitle title={item} />
        </View>
      ) : (
        <Animated.View
          exiting={isAnimated ? ROW_EXIT : undefined}
          style={styles.row}
        >
          {renderRow(item)}
        </Animated.View>
      ),
    [isAnimated, renderRow],
  );

  return (
    // A row keeps the exit animation that it was mounted with, so isAnimated remounts the list.
    <LayoutAnimationConfig key={String(isAnimated)} skipExiting>
      <Animated.FlatList
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        itemLayoutAnimation={isAnimated ? ROW_SHIFT : undefined}
        initialNumToRender={9}
        windowSize={3}
        // On Android, clipping makes the last row blink during a removal.
        removeClippedSubviews={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </LayoutAnimationConfig>
  );
}

export const BenefitList = memo(BenefitListView);

const styles = StyleSheet.create({
  content: { paddingBottom: BOTTOM_CLEARANCE },
  sectionTitle: {
    paddingBottom: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
  },
  row: { paddingBottom: 10, paddingHorizontal: SCREEN_MARGIN },
});
