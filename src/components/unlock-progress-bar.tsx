import type { ReactElement } from 'react';

import type { UnlockProgress } from '@/domain/points';
import { formatCount } from '@/domain/text';
import { SPACING } from '@/theme/metrics';

import { AppText } from './app-text';
import { Column, flex, Row } from './box';
import { ProgressBar } from './progress-bar';

type UnlockProgressBarProps = {
  packName: string;
  progress: UnlockProgress;
  /** The bar fills by this many points when it mounts. */
  addedPoints?: number;
  isUnlocked?: boolean;
  isOnBrand?: boolean;
};

export function UnlockProgressBar({
  packName,
  progress,
  addedPoints = 0,
  isUnlocked,
  isOnBrand,
}: UnlockProgressBarProps): ReactElement {
  const { progressPoints, unlockCost, remainingCompletionCount } = progress;
  return (
    <Column gap="xs">
      <ProgressBar
        accessibilityLabel={`Progress towards ${packName}`}
        fraction={progressPoints / unlockCost}
        initialFraction={Math.max(progressPoints - addedPoints, 0) / unlockCost}
        trackColor={isOnBrand ? 'brandVariant' : 'surfaceVariant'}
      />
      <Row isWrapping style={[flex.spaceBetween, { columnGap: SPACING.xs }]}>
        <AppText variant="labelSmall" color={isOnBrand ? 'onBrand' : 'onSurface'}>
          {progressPoints} / {unlockCost} points
        </AppText>
        <AppText variant="caption" color={isOnBrand ? 'onBrandVariant' : 'onSurfaceVariant'}>
          {isUnlocked
            ? 'It’s yours'
            : formatCount(remainingCompletionCount, 'more activity', 'more activities')}
        </AppText>
      </Row>
    </Column>
  );
}
