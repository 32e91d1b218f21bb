import { loadCatalogue } from '@/catalogue/load-catalogue';
import type { Course } from '@/domain/course';

const { activities } = loadCatalogue();

export function getActivityByTitle(title: string) {
  const activity = activities.find((candidate) => candidate.title === title);
  if (!activity) throw new Error(`No catalogue activity has the title "${title}"`);
  return { ...activity, url: `/activity/${activity.id}` };
}

export function getCoreActivityIds(course: Course) {
  return activities
    .filter((activity) => activity.packId === null && activity.course === course)
    .map(({ id }) => id);
}

export function getPackTitles(packId: string) {
  return activities.filter((activity) => activity.packId === packId).map(({ title }) => title);
}

/** 30 seconds, high energy. */
export const AMUSE = getActivityByTitle('Shake out both hands');
/** 5 minutes, low energy. */
export const STARTER = getActivityByTitle('Draw your mug, badly');
/** High energy, and requires standing and noise. */
export const NOISY_STARTER = getActivityByTitle('Dance to two songs');
export const MAIN = getActivityByTitle('Build a blanket den');
export const FRESH_AIR_AMUSE = getActivityByTitle('Watch one cloud move');

/** Hiding these leaves STARTER as the only core activity of its course. */
export const OTHER_STARTER_IDS = getCoreActivityIds('starter').filter((id) => id !== STARTER.id);
