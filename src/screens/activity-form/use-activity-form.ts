import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Course } from '@/domain/course';
import { COURSE_LABELS } from '@/domain/labels';
import {
  getExistingTitles,
  isDuplicateTitle,
  validateOwnActivity,
  type FieldErrors,
  type OwnActivityDraft,
} from '@/domain/own-activity';
import type { OwnActivity } from '@/domain/record-schemas';
import { normalizeText } from '@/domain/text';
import { saveOwnActivity } from '@/state/actions/activity-actions';
import { scrollMenuToActivity } from '@/state/actions/menu-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectAvailableActivities } from '@/state/selectors/activity-selectors';

import { openMenu } from '../shared/navigation';

type ActivityFormState = {
  draft: OwnActivityDraft;
  errors: FieldErrors;
  duplicateWarning?: string;
  updateDraft(patch: Partial<OwnActivityDraft>): void;
  /** Saves a valid draft and opens the Menu. Resolves to the draft's errors. */
  submitForm(): Promise<FieldErrors>;
  /** Set while navigation waits for the user to confirm discarding the draft. */
  discardRequest: { onConfirm(): void; onClose(): void } | null;
};

export function useActivityForm(
  editedActivity: OwnActivity | undefined,
  initialCourse: Course | null,
): ActivityFormState {
  const app = useApp();
  const activities = useAppState(selectAvailableActivities);
  // The id is fixed for the form's lifetime, so saving twice cannot create two activities.
  const [activityId] = useState(() => editedActivity?.id ?? app.services.device.createId());
  const [initialDraft] = useState<OwnActivityDraft>(
    editedActivity ?? { title: '', instructions: '', durationLabel: '', course: initialCourse },
  );
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const [discardRequest, setDiscardRequest] = useState<ActivityFormState['discardRequest']>(null);

  const disablePrevention = usePreventRemove(
    !isLeaving && !shallow(draft, initialDraft),
    ({ repeat }) =>
      setDiscardRequest({
        onConfirm: () => {
          setIsLeaving(true);
          repeat();
        },
        onClose: () => setDiscardRequest(null),
      }),
  );

  const { input, errors } = validateOwnActivity(draft);
  const existingTitles = getExistingTitles(activities, draft.course, activityId);

  async function submitForm(): Promise<FieldErrors> {
    setHasSubmitted(true);
    if (input && (await saveOwnActivity(app, activityId, input))) {
      setIsLeaving(true);
      disablePrevention();
      scrollMenuToActivity(app, activityId, input.course);
      openMenu();
    }
    return errors;
  }

  // A missing value is reported only after Save. Excess length is reported while typing.
  const typingErrors = {
    ...errors,
    title: normalizeText(draft.title) ? errors.title : undefined,
    course: undefined,
  };
  return {
    draft,
    errors: hasSubmitted ? errors : typingErrors,
    duplicateWarning:
      draft.course && isDuplicateTitle(existingTitles, draft.title)
        ? `Already in ${COURSE_LABELS[draft.course].sectionName}. You can still save it.`
        : undefined,
    updateDraft: (patch) => setDraft((current) => ({ ...current, ...patch })),
    submitForm,
    discardRequest,
  };
}
