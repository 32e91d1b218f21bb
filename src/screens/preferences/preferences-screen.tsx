import type { ReactElement } from 'react';

import { Card } from '@/components/card';
import { ChipGroup } from '@/components/chip-group';
import { SwitchRow } from '@/components/icon-row';
import { Section } from '@/components/section';
import { REQUIREMENTS } from '@/domain/activity';
import { REQUIREMENT_LABELS } from '@/domain/labels';
import type { Hemisphere } from '@/domain/specials';
import { setRequirementExcluded, updatePreferences } from '@/state/actions/profile-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectHemisphere, selectPreferences } from '@/state/selectors/profile-selectors';
import { REQUIREMENT_TINT_NAMES } from '@/theme/tints';

import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

const HEMISPHERE_OPTIONS: { value: Hemisphere; label: string }[] = [
  { value: 'northern', label: 'Northern' },
  { value: 'southern', label: 'Southern' },
];

export function PreferencesScreen(): ReactElement {
  const app = useApp();
  const { excludedRequirements, hapticsEnabled } = useAppState(selectPreferences);
  const hemisphere = useAppState(selectHemisphere);
  return (
    <Screen header={<ScreenHeader title="Menu preferences" />}>
      <Section
        title="Happy to include"
        description="Switch one off to leave out the activities that need it."
      >
        <Card>
          {REQUIREMENTS.map((requirement) => (
            <SwitchRow
              key={requirement}
              title={REQUIREMENT_LABELS[requirement]}
              icon={requirement}
              tint={REQUIREMENT_TINT_NAMES[requirement]}
              isOn={!excludedRequirements.includes(requirement)}
              onChange={(isOn) => setRequirementExcluded(app, requirement, !isOn)}
            />
          ))}
        </Card>
      </Section>
      <Section title="Seasons" description="Chef’s Specials follow the season where you live.">
        <Card isPadded>
          <ChipGroup
            label="Hemisphere"
            options={HEMISPHERE_OPTIONS}
            selectedValue={hemisphere}
            onSelect={(value) => updatePreferences(app, { hemisphere: value })}
          />
        </Card>
      </Section>
      <Section title="Touch">
        <Card>
          <SwitchRow
            title="Haptics"
            subtitle="A gentle buzz at the good bits"
            icon="vibrate"
            tint="indigo"
            isOn={hapticsEnabled}
            onChange={(isOn) => updatePreferences(app, { hapticsEnabled: isOn })}
          />
        </Card>
      </Section>
    </Screen>
  );
}
