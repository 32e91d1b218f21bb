import { useState, type ReactElement, type Ref } from 'react';
import type { TextInputInstance } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { TextField } from '@/components/text-field';
import { MAX_DURATION_LABEL_LENGTH } from '@/domain/activity';
import type { Course } from '@/domain/course';

const PRESETS: Record<Course, string[]> = {
  amuse: ['30 sec', '1 min', '90 sec'],
  starter: ['5 min', '7 min', '10 min'],
  main: ['20 min', '25 min', '30 min'],
  dessert: ['2 min', '5 min', '10 min'],
  special: ['5 min', '15 min', '30 min'],
};

const CUSTOM_OPTION = 'Other';

type DurationFieldProps = {
  inputRef: Ref<TextInputInstance>;
  course: Course | null;
  durationLabel: string;
  error?: string;
  onChange(durationLabel: string): void;
  onFocus(offset: number): void;
};

export function DurationField({
  inputRef,
  course,
  durationLabel,
  error,
  onChange,
  onFocus,
}: DurationFieldProps): ReactElement {
  const [hasChosenCustom, setHasChosenCustom] = useState(false);
  const presets = PRESETS[course ?? 'starter'];
  const isCustom = hasChosenCustom || (durationLabel !== '' && !presets.includes(durationLabel));

  function selectOption(option: string): void {
    setHasChosenCustom(option === CUSTOM_OPTION);
    // The duration is optional, so choosing the selected preset again clears it.
    if (option !== CUSTOM_OPTION) onChange(option === durationLabel && !isCustom ? '' : option);
  }

  function setCustomLabel(text: string): void {
    setHasChosenCustom(true);
    onChange(text);
  }

  return (
    <>
      <ChipGroup
        label="How long?"
        isOptional
        options={[...presets, CUSTOM_OPTION].map((value) => ({ value, label: value }))}
        selectedValue={isCustom ? CUSTOM_OPTION : durationLabel}
        onSelect={selectOption}
      />
      {isCustom && (
        <TextField
          ref={inputRef}
          label="In your own words"
          placeholder="45 min, or one song"
          value={durationLabel}
          lengthLimit={MAX_DURATION_LABEL_LENGTH}
          error={error}
          autoFocus={hasChosenCustom}
          autoCapitalize="none"
          enterKeyHint="done"
          onChangeText={setCustomLabel}
          onFocus={onFocus}
        />
      )}
    </>
  );
}
