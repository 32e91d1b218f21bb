import type { ComponentType, ReactElement } from 'react';

import { SpecialShapes } from '@/components/illustrations/courses/special';
import { IllustrationCanvas } from '@/components/illustrations/illustration-canvas';
import type { TintName } from '@/theme/tints';

type PackArtwork = { Shapes: ComponentType; tintName: TintName };

type PackIllustrationProps = { packId: string; size: number };

const FALLBACK_ARTWORK: PackArtwork = { Shapes: SpecialShapes, tintName: 'indigo' };

const ARTWORK_BY_PACK_ID = new Map<string, PackArtwork>([]);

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
