import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { DAILY_PICK_LIMIT } from '@/domain/pick';
import { useAppState } from '@/state/app-provider';
import { selectRemainingPickCount } from '@/state/selectors/menu-selectors';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

import { ScreenHeader } from '../shared/screen-header';

export function PickHeader(): ReactElement {
  const remainingPickCount = useAppState(selectRemainingPickCount);
  return (
    <ScreenHeader title="Chef’s Pick" buttonBackground="brandVariant">
      {remainingPickCount !== null && (
        <AppText
          variant="labelSmall"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="onBrandVariant"
          aria-label={`Picks left today: ${remainingPickCount} of ${DAILY_PICK_LIMIT}`}
        >
          Picks left today: {remainingPickCount}/{DAILY_PICK_LIMIT}
        </AppText>
      )}
    </ScreenHeader>
  );
}
