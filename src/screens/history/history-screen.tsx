import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { flex } from '@/components/box';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Reveal } from '@/components/reveal';

import { HistoryList } from './history-list';
import { useHistory } from './use-history';
import { TabHeader } from '../shared/screen-header';
import { TabScreen, useTabContentPadding } from '../shared/tab-screen';
import { usePickActivity } from '../shared/use-pick-activity';

/** A load that finishes sooner never shows the loading state. */
const LOADING_STATE_DELAY_MS = 400;

function StateContainer({ children }: { children: ReactNode }): ReactElement {
  const padding = useTabContentPadding();
  return <ScrollView contentContainerStyle={[flex.grow, padding]}>{children}</ScrollView>;
}

function HistoryContent(): ReactElement {
  const { history, hasFailed, loadNextPage, retryLoad } = useHistory();
  const pickActivity = usePickActivity(null);

  if (hasFailed) {
    return (
      <StateContainer>
        <EmptyState
          expression="apologetic"
          title="History didn’t open"
          text="Nothing has been changed or erased."
        >
          <Button label="Retry" onPress={retryLoad} />
        </EmptyState>
      </StateContainer>
    );
  }
  if (!history) {
    return (
      <StateContainer>
        <Reveal effect="fade" delayMs={LOADING_STATE_DELAY_MS} style={flex.grow}>
          <EmptyState
            expression="curious"
            title="One moment"
            text="Fetching everything you’ve enjoyed."
          />
        </Reveal>
      </StateContainer>
    );
  }
  if (history.completions.length === 0 && history.nextCursor === null) {
    return (
      <StateContainer>
        <EmptyState
          expression="happy"
          title="Your table is ready"
          text="Whatever you do shows up here. Thirty seconds counts."
        >
          <Button label="Lift the cloche" onPress={pickActivity} />
        </EmptyState>
      </StateContainer>
    );
  }
  return <HistoryList history={history} onEndReached={loadNextPage} />;
}

export function HistoryScreen(): ReactElement {
  return (
    <TabScreen header={<TabHeader title="History" />}>
      <HistoryContent />
    </TabScreen>
  );
}
