import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Column, flex, Row } from '@/components/box';
import { IconTile } from '@/components/icon-row';
import { useAppState } from '@/state/app-provider';

export function BenefitList(): ReactElement {
  const packCount = useAppState((state) => state.catalogue.packs.length);
  const benefits = [
    { icon: 'infinity', tint: 'amber', text: 'Unlimited chef’s picks' },
    { icon: 'packs', tint: 'teal', text: `All ${packCount} packs, right away` },
    { icon: 'snowflake', tint: 'indigo', text: 'Chef’s Specials every month' },
  ] as const;
  return (
    <Column gap="xs">
      {benefits.map(({ icon, tint, text }) => (
        <Row key={icon} gap="sm">
          <IconTile icon={icon} tint={tint} />
          <AppText variant="label" style={flex.fill}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
