import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useLayout } from '@/theme/use-layout';

import { useHiddenGroups, type HiddenItem } from './use-hidden-groups';
import { openMenu } from '../shared/navigation';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

function HiddenItemRow({
  item,
  actionLabel,
}: {
  item: HiddenItem;
  actionLabel: string;
}): ReactElement {
  const { isNarrow, hasLargeText } = useLayout();
  const buttonProps = {
    accessibilityLabel: `${actionLabel} ${item.title}`,
    onPress: item.restoreItem,
  };
  return (
    <ListRow
      title={item.title}
      subtitle={item.subtitle}
      leading={!isNarrow && item.leading}
      trailing={
        hasLargeText ? (
          <IconButton icon="undo" {...buttonProps} />
        ) : (
          <Button label={actionLabel} variant="secondary" isSmall {...buttonProps} />
        )
      }
    />
  );
}

export function HiddenItemsScreen(): ReactElement {
  const groups = useHiddenGroups();
  return (
    <Screen header={<ScreenHeader title="Hidden items" />}>
      {groups.map(({ title, actionLabel, items }) => (
        <Section key={title} title={title}>
          <Card>
            {items.map((item) => (
              <HiddenItemRow key={item.id} item={item} actionLabel={actionLabel} />
            ))}
          </Card>
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          expression="curious"
          title="Nothing under here"
          text="Anything you take off your menu waits here until you want it back."
        >
          <Button label="Back to the menu" onPress={openMenu} />
        </EmptyState>
      )}
    </Screen>
  );
}
