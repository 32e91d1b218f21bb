import { useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { countCodePoints, normalizeText } from '@/domain/text';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { getMaxFontScale, TEXT_STYLES } from '@/theme/typography';
import { useLayout } from '@/theme/use-layout';

import { AppText } from './app-text';
import { Column, Row } from './box';
import { FieldLabel } from './field-label';
import { FieldMessage } from './field-message';

type InputProps = TextInputProps & {
  'aria-label': string;
  hasError?: boolean;
  ref?: Ref<TextInputInstance>;
};

export function Input({ hasError, onFocus, style, ...inputProps }: InputProps): ReactElement {
  const { colors } = useAppTheme();
  const { hasLargeText } = useLayout();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = hasError ? colors.error : validBorderColor;
  return (
    <TextInput
      {...inputProps}
      maxFontSizeMultiplier={getMaxFontScale('body')}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        inputProps.multiline && [styles.multiline, { minHeight: hasLargeText ? 120 : 88 }],
        { color: colors.onSurface, backgroundColor: colors.surface, borderColor },
        { outlineColor: borderColor, outlineWidth: isFocused ? 1 : 0 },
        style,
      ]}
    />
  );
}

type TextFieldProps = Omit<InputProps, 'aria-label' | 'hasError' | 'onFocus'> & {
  label: string;
  value: string;
  /** Shown in the counter. Longer text stays in the field, so that pasting loses nothing. */
  lengthLimit: number;
  isOptional?: boolean;
  error?: string;
  warning?: string;
  /** Receives the field's vertical offset within its parent. */
  onFocus(offset: number): void;
};

export function TextField({
  label,
  lengthLimit,
  isOptional,
  error,
  warning,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactElement {
  const offset = useRef<number | null>(null);
  const length = countCodePoints(normalizeText(inputProps.value));
  const message = error ?? warning;

  function updateOffset(y: number): void {
    // autoFocus fires before the first layout, when the offset is unknown.
    if (offset.current === null && inputProps.autoFocus) onFocus(y);
    offset.current = y;
  }

  return (
    <Column gap="xs" onLayout={(event) => updateOffset(event.nativeEvent.layout.y)}>
      <FieldLabel label={label} isOptional={isOptional} />
      <Input
        {...inputProps}
        aria-label={label}
        accessibilityHint={message}
        hasError={error !== undefined}
        onFocus={() => offset.current !== null && onFocus(offset.current)}
      />
      <Row gap="xs" isWrapping>
        {message && <FieldMessage text={message} isError={error !== undefined} />}
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          aria-label={`${length} of ${lengthLimit} characters`}
          style={styles.counter}
        >
          {length}/{lengthLimit}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    // No lineHeight: on iOS it moves single-line text off centre.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.input,
    outlineStyle: 'solid',
  },
  multiline: { maxHeight: 140, textAlignVertical: 'top' },
  counter: { marginStart: 'auto', flexShrink: 0 },
});
