import * as v from 'valibot';

import {
  LOCATIONS,
  MAX_DURATION_LABEL_LENGTH,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_TITLE_LENGTH,
  type Activity,
} from './activity';
import { COURSES, type Course } from './course';
import type { OwnActivity } from './record-schemas';
import { countCodePoints, foldCase, normalizeSingleLine, normalizeText } from './text';

function createInputSchema(
  normalize: (text: string) => string,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalize),
    v.check((text) => countCodePoints(text) <= maxLength, `Keep it to ${maxLength} characters.`),
  );
}

const OwnActivityInputSchema = v.object({
  title: v.pipe(
    createInputSchema(normalizeSingleLine, MAX_TITLE_LENGTH),
    v.nonEmpty('Give it a name first.'),
  ),
  course: v.picklist(COURSES, 'Choose a course.'),
  instructions: createInputSchema(normalizeText, MAX_INSTRUCTIONS_LENGTH),
  durationLabel: createInputSchema(normalizeSingleLine, MAX_DURATION_LABEL_LENGTH),
});

export type OwnActivityInput = v.InferOutput<typeof OwnActivityInputSchema>;

/** The form's values as typed. */
export type OwnActivityDraft = Omit<OwnActivityInput, 'course'> & { course: Course | null };

export type FieldErrors = Partial<Record<keyof OwnActivityInput, string>>;

/** input is null exactly when errors is not empty. */
export function validateOwnActivity(draft: OwnActivityDraft): {
  input: OwnActivityInput | null;
  errors: FieldErrors;
} {
  const result = v.safeParse(OwnActivityInputSchema, draft);
  if (result.success) return { input: result.output, errors: {} };
  const errorEntries = result.issues.map((issue) => [v.getDotPath(issue), issue.message]);
  return { input: null, errors: Object.fromEntries(errorEntries) };
}

/** The case-folded titles in course, except that of the activity being edited. */
export function getExistingTitles(
  activities: Activity[],
  course: Course | null,
  editedActivityId: string,
): ReadonlySet<string> {
  return new Set(
    activities
      .filter((activity) => activity.course === course && activity.id !== editedActivityId)
      .map((activity) => foldCase(activity.title)),
  );
}

export function isDuplicateTitle(existingTitles: ReadonlySet<string>, title: string): boolean {
  return existingTitles.has(foldCase(title));
}

export function toActivity(ownActivity: OwnActivity): Activity {
  const { id, title, instructions, course, durationLabel } = ownActivity;
  return {
    id,
    title,
    instructions,
    course,
    durationLabel,
    source: 'own',
    packId: null,
    specialMonth: null,
    energyLevel: 'medium',
    locations: [...LOCATIONS],
    requirements: [],
  };
}
