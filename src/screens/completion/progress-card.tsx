import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { ArtworkBadge } from '@/components/artwork';
import { Column, flex, Row } from '@/components/box';
import { Card } from '@/components/card';
import { IconRow } from '@/components/icon-row';
import { UnlockProgressBar } from '@/components/unlock-progress-bar';
import type { CompletionResult } from '@/domain/completion';
import { formatCount } from '@/domain/text';

export function ProgressCard({
  result,
  points,
}: {
  result: CompletionResult;
  points: number;
}): ReactElement {
  const { completion, targetPack, progress, isPackUnlocked } = result;
  if (!targetPack) {
    return (
      <Card>
        <IconRow
          icon="star"
          tint="amber"
          title={`${formatCount(points, 'point')} in all`}
          subtitle="Yours to keep"
        />
      </Card>
    );
  }
  return (
    <Card isPadded>
      <Column gap="sm">
        <Row gap="sm">
          <ArtworkBadge subject={{ packId: targetPack.id }} size={40} />
          <AppText variant="subheading" style={flex.fill}>
            {targetPack.name}
          </AppText>
        </Row>
        <UnlockProgressBar
          packName={targetPack.name}
          progress={progress}
          addedPoints={completion.pointsAwarded}
          isUnlocked={isPackUnlocked}
        />
      </Column>
    </Card>
  );
}
