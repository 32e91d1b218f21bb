import type { Location, Requirement } from './activity';
import type { ContextFilters } from './activity-filter';
import type { Course } from './course';

type CourseLabels = { name: string; sectionName: string; description: string; hint: string };

export const COURSE_LABELS: Record<Course, CourseLabels> = {
  amuse: {
    name: 'Amuse-bouche',
    sectionName: 'Amuse-bouche',
    description: 'under 2 minutes',
    hint: 'under 2 min',
  },
  starter: {
    name: 'Starter',
    sectionName: 'Starters',
    description: '5 to 10 minutes',
    hint: '5 to 10 min',
  },
  main: {
    name: 'Main',
    sectionName: 'Mains',
    description: '20 to 30 minutes',
    hint: '20 to 30 min',
  },
  dessert: {
    name: 'Dessert',
    sectionName: 'Desserts',
    description: 'treats for the senses',
    hint: 'a sensory treat',
  },
  special: {
    name: 'Special',
    sectionName: 'Chef’s Specials',
    description: 'to suit the season',
    hint: 'now and then',
  },
};

export const ENERGY_LEVEL_LABELS = { low: 'Running on empty', high: 'Restless' };

export const LOCATION_LABELS: Record<Location, string> = {
  home: 'Home',
  desk: 'Desk',
  public: 'Out and about',
};

export const REQUIREMENT_LABELS: Record<Requirement, string> = {
  standing: 'Standing',
  outdoors: 'Going outside',
  food: 'Food',
  noise: 'Noise',
  otherPeople: 'Other people',
  screen: 'Screens',
};

/** Joins the non-empty parts, as in "Starter · 5 min". */
export function joinLabels(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the empty string if neither filter is set. */
export function formatContextFilters({ energyLevel, location }: ContextFilters): string {
  return joinLabels(
    energyLevel && ENERGY_LEVEL_LABELS[energyLevel],
    location && LOCATION_LABELS[location],
  );
}
