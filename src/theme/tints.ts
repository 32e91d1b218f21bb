import type { Requirement } from '@/domain/activity';
import type { Course } from '@/domain/course';

export type TintName = 'green' | 'amber' | 'red' | 'pink' | 'indigo' | 'teal';

/** A background colour and the text colour that is legible on it. */
export type Tint = { container: string; content: string };

export const LIGHT_TINTS: Record<TintName, Tint> = {
  green: { container: '#E3EBC5', content: '#475C11' },
  amber: { container: '#FDE4BA', content: '#824606' },
  red: { container: '#FBD8CB', content: '#9E2F18' },
  pink: { container: '#F9DAE5', content: '#962B59' },
  indigo: { container: '#DFE2F8', content: '#3C479B' },
  teal: { container: '#D0EBE6', content: '#155F58' },
};

export const DARK_TINTS: Record<TintName, Tint> = {
  green: { container: '#2F3A1C', content: '#C8DC8E' },
  amber: { container: '#43331A', content: '#F7CD8A' },
  red: { container: '#472921', content: '#FFB29E' },
  pink: { container: '#432633', content: '#F7B0CC' },
  indigo: { container: '#292E4F', content: '#BBC2FA' },
  teal: { container: '#193B38', content: '#94DACF' },
};

export const COURSE_TINT_NAMES: Record<Course, TintName> = {
  amuse: 'green',
  starter: 'amber',
  main: 'red',
  dessert: 'pink',
  special: 'indigo',
};

/** Saturated colours for decoration, in both themes. They are never used for text. */
export const VIVID_COLORS: Record<TintName | 'gold', string> = {
  green: '#86A836',
  amber: '#F0902F',
  red: '#E8613F',
  pink: '#F08DB2',
  indigo: '#7C87DE',
  teal: '#3FA588',
  gold: '#F6C453',
};

export const REQUIREMENT_TINT_NAMES: Record<Requirement, TintName> = {
  standing: 'amber',
  outdoors: 'green',
  food: 'red',
  noise: 'indigo',
  otherPeople: 'pink',
  screen: 'teal',
};
