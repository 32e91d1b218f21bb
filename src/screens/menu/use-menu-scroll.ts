import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { Course } from '@/domain/course';
import { clearMenuScrollTarget } from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectContextFilters, selectCourseFilter } from '@/state/selectors/menu-selectors';

import { findHeaderIndex, findScrollIndex, type MenuItem } from './menu-items';
import { HEADER_ROW_HEIGHT } from '../shared/screen-header';

/** A covered screen is detached, and cannot scroll until it has been attached and laid out. */
const LAYOUT_DELAY_MS = 100;

type MenuScroll = {
  listRef: RefObject<FlashListRef<MenuItem> | null>;
  /** True once the hero has scrolled away, and the compact header replaces it. */
  isScrolled: boolean;
  trackScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  measureHero(event: LayoutChangeEvent): void;
  measureFilterBar(event: LayoutChangeEvent): void;
  scrollToCourse(course: Course): void;
};

export function useMenuScroll(items: MenuItem[]): MenuScroll {
  const app = useApp();
  const scrollTargetId = useAppState((state) => state.scrollTargetId);
  const courseFilter = useAppState(selectCourseFilter);
  const contextFilters = useAppState(selectContextFilters);
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlashListRef<MenuItem>>(null);
  const filterBarHeight = useRef(0);
  // The offset at which the list's filter bar lies exactly under the compact header's.
  const compactOffset = useRef(Infinity);
  useScrollToTop(listRef);

  const scrollToIndex = useCallback((index: number): void => {
    const viewOffset = -(HEADER_ROW_HEIGHT + filterBarHeight.current);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, viewOffset, animated: false });
  }, []);

  // A new filter shows its results from the first row.
  useEffect(() => {
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > compactOffset.current) {
      list.scrollToOffset({ offset: compactOffset.current, animated: false });
    }
  }, [courseFilter, contextFilters]);

  useFocusEffect(
    useCallback(() => {
      if (scrollTargetId === null) return;
      const timeoutId = setTimeout(() => {
        scrollToIndex(findScrollIndex(items, scrollTargetId));
        clearMenuScrollTarget(app);
      }, LAYOUT_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [app, items, scrollTargetId, scrollToIndex]),
  );

  return {
    listRef,
    isScrolled,
    scrollToCourse: (course) => scrollToIndex(findHeaderIndex(items, course)),
    trackScroll: (event) =>
      setIsScrolled(Math.ceil(event.nativeEvent.contentOffset.y) >= compactOffset.current),
    measureHero: (event) => {
      compactOffset.current = Math.max(
        Math.floor(event.nativeEvent.layout.height) - HEADER_ROW_HEIGHT,
        1,
      );
    },
    measureFilterBar: (event) => {
      filterBarHeight.current = event.nativeEvent.layout.height;
    },
  };
}
