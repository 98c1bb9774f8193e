import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, type FlatListProps } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';
import { Stack } from './Layout';
import { ScreenFrame, type FrameProps } from './ScreenFrame';

export interface ScreenProps extends FrameProps {
  /** From `useAnimatedRef`, for a sortable list that scrolls the screen while dragging. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  /** The body returns to its top when this changes, as for the next question. */
  scrollKey?: string | number;
  children?: ReactNode;
}

/** A screen whose children scroll, evenly spaced. */
export function Screen({ scrollRef, scrollKey, children, ...frame }: ScreenProps): ReactElement {
  const ownRef = useRef<ScrollView>(null);
  const scrollTo = useCallback(
    (y: number) => (scrollRef ?? ownRef).current?.scrollTo({ y, animated: false }),
    [scrollRef],
  );
  useEffect(() => {
    if (scrollKey !== undefined) scrollTo(0);
  }, [scrollKey, scrollTo]);

  return (
    <ScreenFrame
      {...frame}
      scrollTo={scrollTo}
      renderBody={({ top, bottom, scrollProps }) => {
        const body = (
          <>
            {top}
            {children}
            {bottom}
          </>
        );
        return scrollRef ? (
          <Animated.ScrollView ref={scrollRef} {...scrollProps}>
            {body}
          </Animated.ScrollView>
        ) : (
          <ScrollView ref={ownRef} {...scrollProps}>
            {body}
          </ScrollView>
        );
      }}
    />
  );
}

export interface ListScreenProps<Item> extends FrameProps, Pick<FlatListProps<Item>, 'onEndReached'> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  /** Anything besides `items` that changes how they are drawn. */
  extraData?: unknown;
  /** Between the title and the items. */
  children?: ReactNode;
  /** In place of the items when there are none. */
  empty?: ReactElement | null;
  /** How many items fill the screen, where that is fewer than six. */
  itemsInView?: number;
  /** After the last item. */
  after?: ReactNode;
}

/** The one in view, and two each way. */
const SCREENS_DRAWN = 5;

/** A screen for a long list, which draws only the items near the view. */
export function ListScreen<Item>(props: ListScreenProps<Item>): ReactElement {
  const { items, keyOf, renderItem, children, empty, after, onEndReached, extraData, itemsInView, ...frame } =
    props;
  const list = useRef<FlatList<Item>>(null);
  const scrollTo = useCallback(
    (offset: number) => list.current?.scrollToOffset({ offset, animated: false }),
    [],
  );

  return (
    <ScreenFrame
      {...frame}
      scrollTo={scrollTo}
      renderBody={({ top, bottom, scrollProps }) => (
        <FlatList
          ref={list}
          {...scrollProps}
          data={items}
          extraData={extraData}
          initialNumToRender={itemsInView ?? 6}
          maxToRenderPerBatch={itemsInView ?? 6}
          windowSize={SCREENS_DRAWN}
          keyExtractor={keyOf}
          renderItem={({ item, index }) => renderItem(item, index)}
          onEndReached={onEndReached}
          // The footer goes before a long list, since nobody would find it at the end.
          ListHeaderComponent={
            <Stack>
              {top}
              {children}
              {bottom}
            </Stack>
          }
          ListEmptyComponent={empty}
          ListFooterComponent={after ? <Stack>{after}</Stack> : null}
        />
      )}
    />
  );
}
