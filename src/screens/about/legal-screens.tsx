import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/box';
import { Card } from '@/components/card';

import { PRIVACY_SECTIONS, TERMS_SECTIONS, type LegalSection } from './legal-text';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

function LegalScreen({
  title,
  sections,
}: {
  title: string;
  sections: LegalSection[];
}): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map((section) => (
        <Card isPadded key={section.title}>
          <Column gap="xxs">
            <AppText role="heading" variant="subheading">
              {section.title}
            </AppText>
            <AppText variant="body" color="onSurfaceVariant">
              {section.text}
            </AppText>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}

export function PrivacyScreen(): ReactElement {
  return <LegalScreen title="Privacy" sections={PRIVACY_SECTIONS} />;
}

export function TermsScreen(): ReactElement {
  return <LegalScreen title="Terms" sections={TERMS_SECTIONS} />;
}
