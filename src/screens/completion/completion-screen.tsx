import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Column, flex } from '@/components/box';
import { Button } from '@/components/button';
import { Circle } from '@/components/circle';
import { PointsCoin } from '@/components/points-coin';
import { Reveal } from '@/components/reveal';
import { Sparkles } from '@/components/sparkles';
import { SupportingText } from '@/components/supporting-text';
import { useAnnouncement } from '@/components/use-announcement';
import type { CompletionResult } from '@/domain/completion';
import { useAppState } from '@/state/app-provider';
import { selectPoints } from '@/state/selectors/profile-selectors';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { getCompliment } from './compliments';
import { ProgressCard } from './progress-card';
import { NotFoundScreen } from '../errors/not-found-screen';
import { goBack, openMenu } from '../shared/navigation';
import { Screen } from '../shared/screen';
import { useUndoCompletion } from '../shared/use-undo-completion';

function CompletionContent({ result }: { result: CompletionResult }): ReactElement {
  const { tints } = useAppTheme();
  const { isCompact, artworkScale } = useLayout();
  const undoCompletion = useUndoCompletion();
  const { completion, targetPack, isPackUnlocked } = result;
  // Read once, so that Undo does not change the text during the exit transition.
  const [points] = useState(useAppState(selectPoints));
  const coinSize = isCompact ? 104 : 190 * artworkScale;
  useAnnouncement(`Done. ${completion.pointsAwarded} points added, ${points} in all.`);

  async function undoAndLeave(): Promise<void> {
    if (await undoCompletion(completion)) goBack();
  }

  return (
    <Screen
      primaryAction={
        isPackUnlocked && targetPack ? (
          <Button
            label="See what you’ve earned"
            variant="accent"
            icon="star"
            onPress={() => router.replace(`/unlocked/${targetPack.id}`)}
          />
        ) : (
          <Button label="Back to the menu" onPress={openMenu} />
        )
      }
      secondaryActions={<Button label="Undo" variant="text" onPress={undoAndLeave} />}
    >
      <Column
        gap={isCompact ? 'sm' : 'xl'}
        style={[flex.grow, flex.center, { paddingTop: SPACING.xl }]}
      >
        <Sparkles layout="burst">
          <Reveal effect="pop">
            <Circle size={coinSize * 1.19} color={tints.amber.container}>
              <PointsCoin points={completion.pointsAwarded} size={coinSize} />
            </Circle>
          </Reveal>
        </Sparkles>
        <Column gap="xxs" style={{ alignSelf: 'stretch' }}>
          <AppText role="heading" variant={isCompact ? 'title' : 'display'} isCentered>
            {getCompliment(points)}
          </AppText>
          <SupportingText variant="body" text={completion.activityTitle} />
        </Column>
      </Column>
      <ProgressCard result={result} points={points} />
    </Screen>
  );
}

export function CompletionScreen(): ReactElement {
  const result = useAppState((state) => state.latestCompletion);
  return result ? (
    <CompletionContent key={result.completion.id} result={result} />
  ) : (
    <NotFoundScreen />
  );
}
