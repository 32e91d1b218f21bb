import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/box';
import { Button } from '@/components/button';
import { BrandCard } from '@/components/card';
import { UnlockProgressBar } from '@/components/unlock-progress-bar';
import type { Pack } from '@/domain/catalogue';
import { setPackHidden, setTargetPack } from '@/state/actions/pack-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectUnlockProgress } from '@/state/selectors/pack-selectors';

import { openPremium } from '../shared/navigation';
import { usePackState } from '../shared/use-pack-state';
import { usePickActivity } from '../shared/use-pick-activity';

export function PrimaryPackAction({ pack }: { pack: Pack }): ReactElement {
  const app = useApp();
  const progress = useAppState(selectUnlockProgress);
  const { status, isAvailable, isHidden } = usePackState(pack);
  const pickActivity = usePickActivity(pack.id);

  if (status === 'premium-only')
    return <Button label="Get it with Premium" onPress={openPremium} />;
  // A locked tile sets the target, so only a link opens a locked pack.
  if (status === 'locked')
    return (
      <Button label="Unlock this next" icon="flag" onPress={() => setTargetPack(app, pack.id)} />
    );
  if (!isAvailable)
    return (
      <BrandCard>
        <AppText variant="italicSmall" color="onBrandVariant">
          Next to unlock
        </AppText>
        <UnlockProgressBar packName={pack.name} progress={progress} isOnBrand />
      </BrandCard>
    );
  if (isHidden)
    return (
      <Button label="Put back on the menu" onPress={() => setPackHidden(app, pack.id, false)} />
    );
  return <Button label="Pick from this pack" onPress={pickActivity} />;
}

export function SecondaryPackActions({ pack }: { pack: Pack }): ReactElement | null {
  const app = useApp();
  const { status, isAvailable, isEarnable, isHidden } = usePackState(pack);
  if (!isAvailable || isHidden) return null;
  return (
    <Row isCentered isWrapping>
      {isEarnable && status !== 'target' && (
        <Button
          label="Earn this star next"
          variant="text"
          isSmall
          onPress={() => setTargetPack(app, pack.id)}
        />
      )}
      <Button
        label="Take off the menu"
        variant="text"
        isSmall
        onPress={() => setPackHidden(app, pack.id, true)}
      />
    </Row>
  );
}
