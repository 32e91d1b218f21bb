import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInputInstance } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { TextField } from '@/components/text-field';
import { MAX_INSTRUCTIONS_LENGTH, MAX_TITLE_LENGTH } from '@/domain/activity';
import { COURSES, type Course } from '@/domain/course';
import type { OwnActivity } from '@/domain/record-schemas';
import { useAppState } from '@/state/app-provider';

import { CourseField } from './course-field';
import { DurationField } from './duration-field';
import { useActivityForm } from './use-activity-form';
import { NotFoundScreen } from '../errors/not-found-screen';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

type ActivityFormProps = { editedActivity?: OwnActivity; initialCourse: Course | null };

function ActivityForm({ editedActivity, initialCourse }: ActivityFormProps): ReactElement {
  const { draft, errors, duplicateWarning, updateDraft, submitForm, discardRequest } =
    useActivityForm(editedActivity, initialCourse);
  const [scrollAnchor, setScrollAnchor] = useState({ y: 0 });
  // KeyboardAvoidingView misses a keyboard that was already open when it mounted.
  const [shouldFocusTitle] = useState(() => !editedActivity && !Keyboard.isVisible());
  const titleInput = useRef<TextInputInstance>(null);
  const instructionsInput = useRef<TextInputInstance>(null);
  const durationInput = useRef<TextInputInstance>(null);

  function scrollToOffset(y: number): void {
    setScrollAnchor({ y });
  }

  async function saveOrFocusError(): Promise<void> {
    const submitErrors = await submitForm();
    // A field that already has focus fires no focus event, but may have been scrolled away.
    scrollToOffset(scrollAnchor.y);
    if (submitErrors.title) titleInput.current?.focus();
    else if (submitErrors.course) scrollToOffset(0);
    else if (submitErrors.instructions) instructionsInput.current?.focus();
    else if (submitErrors.durationLabel) durationInput.current?.focus();
  }

  return (
    <Screen
      header={<ScreenHeader isModal title={editedActivity ? 'Edit your own' : 'Add your own'} />}
      scrollAnchor={scrollAnchor}
      primaryAction={<Button label="Save" onPress={saveOrFocusError} />}
    >
      <TextField
        ref={titleInput}
        label="What is it?"
        placeholder="Something small and specific"
        value={draft.title}
        lengthLimit={MAX_TITLE_LENGTH}
        error={errors.title}
        warning={duplicateWarning}
        autoFocus={shouldFocusTitle}
        enterKeyHint="done"
        onChangeText={(title) => updateDraft({ title })}
        onFocus={scrollToOffset}
      />
      <CourseField
        course={draft.course}
        error={errors.course}
        onChange={(course) => updateDraft({ course })}
      />
      <TextField
        ref={instructionsInput}
        label="How do you start?"
        placeholder="The very first step"
        isOptional
        multiline
        value={draft.instructions}
        lengthLimit={MAX_INSTRUCTIONS_LENGTH}
        error={errors.instructions}
        onChangeText={(instructions) => updateDraft({ instructions })}
        onFocus={scrollToOffset}
      />
      <DurationField
        inputRef={durationInput}
        course={draft.course}
        durationLabel={draft.durationLabel}
        error={errors.durationLabel}
        onChange={(durationLabel) => updateDraft({ durationLabel })}
        onFocus={scrollToOffset}
      />
      {discardRequest && (
        <ConfirmDialog
          title="Discard your changes?"
          text="What you’ve typed here won’t be saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...discardRequest}
        />
      )}
    </Screen>
  );
}

export function ActivityFormScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; course?: string }>();
  const editedActivity = useAppState((state) => state.records.ownActivities.get(params.id ?? ''));
  if (params.id && !editedActivity) return <NotFoundScreen />;
  const initialCourse = COURSES.find((course) => course === params.course) ?? null;
  return (
    <ActivityForm key={params.id} editedActivity={editedActivity} initialCourse={initialCourse} />
  );
}
