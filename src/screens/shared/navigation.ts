import { router } from 'expo-router';

import type { Course } from '@/domain/course';

/** Pops to pathname if it is in the stack, or else replaces the top screen. Keeps the tabs. */
export function dismissToRoute(pathname: string): void {
  if (router.canDismiss()) router.dismissTo(pathname);
  else router.navigate(pathname);
}

export function openMenu(): void {
  dismissToRoute('/');
}

/** A screen opened from a link may have no screen behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openActivity(activityId: string): void {
  router.navigate(`/activity/${activityId}`);
}

export function openNewActivityForm(course: Course | null): void {
  router.navigate({ pathname: '/activity-form', params: course ? { course } : {} });
}

export function openPack(packId: string): void {
  router.navigate(`/pack/${packId}`);
}

export function openFilters(packId: string | null): void {
  router.navigate({ pathname: '/filters', params: packId ? { packId } : {} });
}

export function openPremium(): void {
  router.navigate('/premium');
}

export function openHiddenItems(): void {
  router.navigate('/hidden-items');
}
