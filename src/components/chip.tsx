import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getHitSlop, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { AppText } from './app-text';
import { flex } from './box';
import { Icon } from './icon';
import { Touchable, type PressHandler } from './touchable';

const CHIP_HEIGHT = 40;
const HIT_SLOP = getHitSlop(CHIP_HEIGHT);

type ChipProps = { label: string; onPress: PressHandler };

type ChoiceChipProps = ChipProps & { isSelected: boolean };

/** One option of a single-choice group. Selection inverts its lightness, not only its hue. */
export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = isSelected ? colors.onSurface : colors.surface;
  const borderColor = isSelected ? colors.onSurface : colors.outlineVariant;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={HIT_SLOP}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      <AppText
        variant="labelSmall"
        color={isSelected ? 'background' : 'onSurface'}
        style={flex.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function RemovableChip({ label, onPress }: ChipProps): ReactElement {
  const { container, content } = useAppTheme().tints.teal;
  return (
    <Touchable
      aria-label={`Remove filter: ${label}`}
      onPress={onPress}
      hitSlop={HIT_SLOP}
      style={[styles.chip, { backgroundColor: container, borderColor: content }]}
    >
      <AppText variant="labelSmall" tint="teal">
        {label}
      </AppText>
      <Icon name="close" size={14} tint="teal" />
    </Touchable>
  );
}

/** Summarises the filters on a brand background, and opens them. */
export function FilterSummaryChip({ label, onPress }: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={`Filters: ${label}`}
      onPress={onPress}
      hitSlop={HIT_SLOP}
      style={[styles.chip, { borderColor: colors.onBrandVariant, alignSelf: 'center' }]}
    >
      <Icon name="filters" size={16} color="onBrand" />
      <AppText variant="labelSmall" color="onBrand" style={flex.shrink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
});
