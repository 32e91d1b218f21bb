import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { KeyboardAvoidingView, View, type TextInputInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { flex } from '@/components/box';
import { Button } from '@/components/button';
import { CardSegment } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Input } from '@/components/text-field';
import { useAnnouncement } from '@/components/use-announcement';
import { VirtualList } from '@/components/virtual-list';
import type { Activity } from '@/domain/activity';
import { searchActivities } from '@/domain/search';
import { formatCount, normalizeText } from '@/domain/text';
import { useAppState } from '@/state/app-provider';
import { selectSearchIndex } from '@/state/selectors/search-selectors';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

import { ActivityMenuRow } from '../shared/activity-menu-row';
import { BottomOverlay } from '../shared/bottom-overlay';
import { goBack, openNewActivityForm } from '../shared/navigation';
import { ScreenFrame } from '../shared/screen-frame';
import { HeaderRow } from '../shared/screen-header';

const TYPING_PAUSE_MS = 700;

/** Below the default, because the next keystroke discards the rows drawn ahead. */
const DRAW_DISTANCE = 60;

function EmptySearch({ hasQuery }: { hasQuery: boolean }): ReactElement {
  if (!hasQuery)
    return (
      <EmptyState
        isSmall
        expression="curious"
        title="What do you fancy?"
        text="Try “song”, “window” or “draw”."
      />
    );
  return (
    <EmptyState
      isSmall
      expression="apologetic"
      title="Not on your menu"
      text="Try another word, or add it yourself."
    >
      <Button label="Add your own" onPress={() => openNewActivityForm(null)} />
    </EmptyState>
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const searchIndex = useAppState(selectSearchIndex);
  const { gutter } = useLayout();
  const bottomInset = useSafeAreaInsets().bottom;
  const list = useRef<FlashListRef<Activity>>(null);
  const results = query === '' ? [] : searchActivities(searchIndex, query);
  const countText = formatCount(results.length, 'match', 'matches');
  useAnnouncement(query === '' ? null : countText, TYPING_PAUSE_MS);

  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <VirtualList
      ref={list}
      data={results}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(activity) => activity.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === results.length - 1}>
          <ActivityMenuRow activity={item} />
        </CardSegment>
      )}
      ListHeaderComponent={
        results.length > 0 ? (
          <AppText variant="italicSmall" color="onSurfaceVariant" style={{ padding: SPACING.xs }}>
            {countText}
          </AppText>
        ) : null
      }
      ListEmptyComponent={<EmptySearch hasQuery={query !== ''} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: bottomInset + SPACING.md }}
    />
  );
}

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  // The field shows each keystroke before the results render.
  const query = useDeferredValue(normalizeText(text));
  const bottomInset = useSafeAreaInsets().bottom;
  const input = useRef<TextInputInstance>(null);
  // Closes the keyboard when another screen covers this one.
  useFocusEffect(useCallback(() => () => input.current?.blur(), []));

  return (
    <ScreenFrame
      header={
        <HeaderRow>
          <IconButton icon="back" accessibilityLabel="Back" onPress={goBack} />
          <Input
            ref={input}
            role="searchbox"
            aria-label="Search the menu"
            placeholder="Search the menu"
            value={text}
            onChangeText={setText}
            autoFocus
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint="search"
            style={flex.fill}
          />
          {text !== '' && (
            <IconButton
              icon="close"
              accessibilityLabel="Clear search"
              onPress={() => setText('')}
            />
          )}
        </HeaderRow>
      }
    >
      <KeyboardAvoidingView behavior="padding" style={flex.fill}>
        <View style={flex.fill}>
          <SearchResults query={query} />
          <BottomOverlay bottomInset={bottomInset} />
        </View>
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}
