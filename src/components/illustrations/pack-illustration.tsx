import type { ComponentType, ReactElement } from 'react';

import { SpecialShapes } from '@/components/illustrations/courses/special';
import { IllustrationCanvas } from '@/components/illustrations/illustration-canvas';
import { BigFeelingsShapes } from '@/components/illustrations/packs/big-feelings';
import { BrainFogShapes } from '@/components/illustrations/packs/brain-fog';
import { BusyHandsShapes } from '@/components/illustrations/packs/busy-hands';
import { CuriousCornerShapes } from '@/components/illustrations/packs/curious-corner';
import { DeskEscapeShapes } from '@/components/illustrations/packs/desk-escape';
import { FreshAirShapes } from '@/components/illustrations/packs/fresh-air';
import { GreenThingsShapes } from '@/components/illustrations/packs/green-things';
import { KitchenCounterShapes } from '@/components/illustrations/packs/kitchen-counter';
import { LowBatteryShapes } from '@/components/illustrations/packs/low-battery';
import { MemoryLaneShapes } from '@/components/illustrations/packs/memory-lane';
import { RainyDaysShapes } from '@/components/illustrations/packs/rainy-days';
import { SlowMorningsShapes } from '@/components/illustrations/packs/slow-mornings';
import { SmallHellosShapes } from '@/components/illustrations/packs/small-hellos';
import { SoftThingsShapes } from '@/components/illustrations/packs/soft-things';
import { SoundBitesShapes } from '@/components/illustrations/packs/sound-bites';
import { SundayScariesShapes } from '@/components/illustrations/packs/sunday-scaries';
import { TinyArtShapes } from '@/components/illustrations/packs/tiny-art';
import { TinyTidiesShapes } from '@/components/illustrations/packs/tiny-tidies';
import { WaitingRoomShapes } from '@/components/illustrations/packs/waiting-room';
import { WideAwakeShapes } from '@/components/illustrations/packs/wide-awake';
import { WiggleRoomShapes } from '@/components/illustrations/packs/wiggle-room';
import { WindDownShapes } from '@/components/illustrations/packs/wind-down';
import type { TintName } from '@/theme/tints';

type PackArtwork = { Shapes: ComponentType; tintName: TintName };

type PackIllustrationProps = { packId: string; size: number };

const FALLBACK_ARTWORK: PackArtwork = { Shapes: SpecialShapes, tintName: 'indigo' };

const ARTWORK_BY_PACK_ID = new Map<string, PackArtwork>([
  ['fresh-air', { Shapes: FreshAirShapes, tintName: 'teal' }],
  ['busy-hands', { Shapes: BusyHandsShapes, tintName: 'amber' }],
  ['slow-mornings', { Shapes: SlowMorningsShapes, tintName: 'red' }],
  ['low-battery', { Shapes: LowBatteryShapes, tintName: 'green' }],
  ['brain-fog', { Shapes: BrainFogShapes, tintName: 'indigo' }],
  ['big-feelings', { Shapes: BigFeelingsShapes, tintName: 'pink' }],
  ['waiting-room', { Shapes: WaitingRoomShapes, tintName: 'amber' }],
  ['desk-escape', { Shapes: DeskEscapeShapes, tintName: 'teal' }],
  ['wind-down', { Shapes: WindDownShapes, tintName: 'indigo' }],
  ['sunday-scaries', { Shapes: SundayScariesShapes, tintName: 'red' }],
  ['rainy-days', { Shapes: RainyDaysShapes, tintName: 'green' }],
  ['soft-things', { Shapes: SoftThingsShapes, tintName: 'pink' }],
  ['wiggle-room', { Shapes: WiggleRoomShapes, tintName: 'teal' }],
  ['sound-bites', { Shapes: SoundBitesShapes, tintName: 'amber' }],
  ['tiny-art', { Shapes: TinyArtShapes, tintName: 'indigo' }],
  ['small-hellos', { Shapes: SmallHellosShapes, tintName: 'pink' }],
  ['kitchen-counter', { Shapes: KitchenCounterShapes, tintName: 'teal' }],
  ['curious-corner', { Shapes: CuriousCornerShapes, tintName: 'red' }],
  ['green-things', { Shapes: GreenThingsShapes, tintName: 'green' }],
  ['tiny-tidies', { Shapes: TinyTidiesShapes, tintName: 'indigo' }],
  ['wide-awake', { Shapes: WideAwakeShapes, tintName: 'amber' }],
  ['memory-lane', { Shapes: MemoryLaneShapes, tintName: 'pink' }],
]);

export function PackIllustration({ packId, size }: PackIllustrationProps): ReactElement {
  const { Shapes } = getPackArtwork(packId);
  return (
    <IllustrationCanvas width={size}>
      <Shapes />
    </IllustrationCanvas>
  );
}

/** Returns the tint whose `container` colour is the background of the pack's illustration. */
export function getPackTintName(packId: string): TintName {
  return getPackArtwork(packId).tintName;
}

function getPackArtwork(packId: string): PackArtwork {
  return ARTWORK_BY_PACK_ID.get(packId) ?? FALLBACK_ARTWORK;
}
