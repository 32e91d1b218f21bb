import type { Activity } from '@/domain/activity';
import type { Course } from '@/domain/course';
import type { MenuSection } from '@/domain/menu-sections';

export type MenuItem =
  | { type: 'teaser'; course: 'special' }
  | { type: 'header'; course: Course }
  | { type: 'activity'; course: Course; activity: Activity }
  | { type: 'empty'; course: Course }
  | { type: 'footer'; course: Course; overflowCount: number; isExpanded: boolean };

type MenuItemOptions = { isCollapsible: boolean; expandedCourses: Course[]; hasTeaser: boolean };

function getSectionItems(section: MenuSection, options: MenuItemOptions): MenuItem[] {
  const { course, activities, collapsedRowCount } = section;
  const overflowCount = options.isCollapsible
    ? Math.max(activities.length - collapsedRowCount, 0)
    : 0;
  const isExpanded = options.expandedCourses.includes(course);
  const rowCount = isExpanded ? activities.length : activities.length - overflowCount;
  return [
    { type: 'header', course },
    ...activities
      .slice(0, rowCount)
      .map((activity): MenuItem => ({ type: 'activity', course, activity })),
    rowCount === 0
      ? { type: 'empty', course }
      : { type: 'footer', course, overflowCount, isExpanded },
  ];
}

/** Flattens the sections into the rows of the virtualised list. */
export function getMenuItems(sections: MenuSection[], options: MenuItemOptions): MenuItem[] {
  const items = sections.flatMap((section) => getSectionItems(section, options));
  return options.hasTeaser ? [{ type: 'teaser', course: 'special' }, ...items] : items;
}

export function getMenuItemKey(item: MenuItem): string {
  return item.type === 'activity' ? item.activity.id : `${item.type}/${item.course}`;
}

export function findHeaderIndex(items: MenuItem[], course: Course): number {
  return items.findIndex((item) => item.type === 'header' && item.course === course);
}

/** The item before activityId's row, which for a first row is the course's header. */
export function findScrollIndex(items: MenuItem[], activityId: string): number {
  return items.findIndex((item) => getMenuItemKey(item) === activityId) - 1;
}
