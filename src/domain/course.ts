/** In the order of the Menu's sections. */
export const COURSES = ['special', 'amuse', 'starter', 'main', 'dessert'] as const;

export type Course = (typeof COURSES)[number];
