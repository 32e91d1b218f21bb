import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/card';
import { Section } from '@/components/section';
import { VirtualList } from '@/components/virtual-list';
import type { Completion } from '@/domain/record-schemas';
import { formatRelativeDate } from '@/domain/time-labels';
import { useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';

import { CompletionRow } from './completion-row';
import { HistorySummary } from './history-summary';
import type { History } from './use-history';
import { useTabContentPadding } from '../shared/tab-screen';

type HistoryItem =
  | { type: 'date'; localDate: string }
  | { type: 'completion'; completion: Completion; isFirst: boolean; isLast: boolean };

function getHistoryItems(completions: Completion[]): HistoryItem[] {
  return completions.flatMap((completion, index): HistoryItem[] => {
    const { localDate } = completion;
    const isFirst = completions[index - 1]?.localDate !== localDate;
    const isLast = completions[index + 1]?.localDate !== localDate;
    const item: HistoryItem = { type: 'completion', completion, isFirst, isLast };
    return isFirst ? [{ type: 'date', localDate }, item] : [item];
  });
}

function DateHeading({ localDate }: { localDate: string }): ReactElement {
  const currentDate = useAppState((state) => state.now.localDate);
  return (
    <View style={{ paddingVertical: SPACING.xs }}>
      <Section title={formatRelativeDate(localDate, currentDate)} />
    </View>
  );
}

type HistoryListProps = { history: History; onEndReached(): void };

export function HistoryList({ history, onEndReached }: HistoryListProps): ReactElement {
  const padding = useTabContentPadding();
  const list = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(list);
  const [openCompletionId, setOpenCompletionId] = useState<string | null>(null);
  return (
    <VirtualList
      ref={list}
      aria-label="Completed activities"
      data={getHistoryItems(history.completions)}
      keyExtractor={(item) =>
        item.type === 'date' ? `date/${item.localDate}` : item.completion.id
      }
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'date' ? (
          <DateHeading localDate={item.localDate} />
        ) : (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <CompletionRow
              completion={item.completion}
              isOpen={item.completion.id === openCompletionId}
              onOpenChange={setOpenCompletionId}
            />
          </CardSegment>
        )
      }
      ListHeaderComponent={<HistorySummary counts={history.counts} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={padding}
    />
  );
}
