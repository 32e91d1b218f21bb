import * as v from 'valibot';

import { CourseSchema, createTextSchema, IdSchema } from './field-schemas';

export const MAX_TITLE_LENGTH = 80;
export const MAX_INSTRUCTIONS_LENGTH = 500;
export const MAX_DURATION_LABEL_LENGTH = 20;

export const LOCATIONS = ['home', 'desk', 'public'] as const;
export type Location = (typeof LOCATIONS)[number];

export const REQUIREMENTS = [
  'standing',
  'outdoors',
  'food',
  'noise',
  'otherPeople',
  'screen',
] as const;
export type Requirement = (typeof REQUIREMENTS)[number];

/** The fields that catalogue activities and own activities share. */
export const ACTIVITY_FIELDS = {
  id: IdSchema,
  title: createTextSchema(1, MAX_TITLE_LENGTH),
  instructions: createTextSchema(0, MAX_INSTRUCTIONS_LENGTH),
  course: CourseSchema,
  durationLabel: createTextSchema(0, MAX_DURATION_LABEL_LENGTH),
};

export const CatalogueActivitySchema = v.object({
  ...ACTIVITY_FIELDS,
  packId: v.nullable(IdSchema),
  specialMonth: v.nullable(v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/))),
  energyLevel: v.picklist(['low', 'medium', 'high']),
  locations: v.pipe(v.array(v.picklist(LOCATIONS)), v.nonEmpty()),
  requirements: v.array(v.picklist(REQUIREMENTS)),
});

export type Activity = v.InferOutput<typeof CatalogueActivitySchema> & {
  source: 'catalogue' | 'own';
};
