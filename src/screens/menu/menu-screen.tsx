import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VirtualList } from '@/components/virtual-list';
import type { Course } from '@/domain/course';
import { setCourseExpanded } from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectCourseFilter, selectMenuSections } from '@/state/selectors/menu-selectors';
import { selectIsPremium } from '@/state/selectors/profile-selectors';

import { FilterBar } from './filter-bar';
import { FloatingPickButton } from './floating-pick-button';
import { CompactMenuHeader, MenuHero } from './menu-header';
import { MenuItemView } from './menu-item-view';
import { getMenuItemKey, getMenuItems } from './menu-items';
import { useMenuScroll } from './use-menu-scroll';
import { TabScreen, useTabContentPadding } from '../shared/tab-screen';

export function MenuScreen(): ReactElement {
  const app = useApp();
  const sections = useAppState(selectMenuSections);
  const courseFilter = useAppState(selectCourseFilter);
  const isPremium = useAppState(selectIsPremium);
  const expandedCourses = useAppState((state) => state.expandedCourses);
  const { paddingHorizontal, paddingBottom } = useTabContentPadding();

  const items = getMenuItems(sections, {
    expandedCourses,
    isCollapsible: courseFilter === null,
    hasTeaser: !isPremium && (courseFilter === null || courseFilter === 'special'),
  });
  const { listRef, isScrolled, trackScroll, measureHero, measureFilterBar, scrollToCourse } =
    useMenuScroll(items);

  function toggleCourse(course: Course, isExpanded: boolean): void {
    setCourseExpanded(app, course, isExpanded);
    if (!isExpanded) scrollToCourse(course);
  }

  return (
    <TabScreen
      headerBackground={isScrolled ? 'background' : 'brand'}
      floatingButton={isScrolled && <FloatingPickButton />}
    >
      {isScrolled && <CompactMenuHeader />}
      <VirtualList
        ref={listRef}
        aria-label="Activities"
        data={items}
        keyExtractor={getMenuItemKey}
        getItemType={(item) => item.type}
        renderItem={({ item }) => (
          <View style={{ paddingHorizontal }}>
            <MenuItemView item={item} onExpandedChange={toggleCourse} />
          </View>
        )}
        ListHeaderComponent={
          <View aria-hidden={isScrolled}>
            <View testID="menu-hero" onLayout={measureHero}>
              <MenuHero />
            </View>
            <View onLayout={measureFilterBar}>
              <FilterBar />
            </View>
          </View>
        }
        bounces={isScrolled}
        onScroll={trackScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom }}
      />
    </TabScreen>
  );
}
