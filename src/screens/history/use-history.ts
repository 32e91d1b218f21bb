import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { CompletionPage, CourseCounts } from '@/domain/history';
import { countCompletionsByCourse, readCompletionPage } from '@/state/actions/completion-actions';
import { useApp, useAppState } from '@/state/app-provider';

const PAGE_SIZE = 50;

export type History = CompletionPage & { counts: CourseCounts; revision: number };

type HistoryQuery = {
  /** null until the first page has loaded. */
  history: History | null;
  hasFailed: boolean;
  loadNextPage(): void;
  retryLoad(): void;
};

/** Reads History in pages. After a change, it reloads as many rows as were loaded. */
export function useHistory(): HistoryQuery {
  const app = useApp();
  const revision = useAppState((state) => state.historyRevision);
  const isFocused = useIsFocused();
  const [history, setHistory] = useState<History | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const shouldLoad = isFocused && !hasFailed && history?.revision !== revision;
  const rowCount = Math.max(history?.completions.length ?? 0, PAGE_SIZE);
  useEffect(() => {
    if (!shouldLoad) return;
    // Database tasks resolve in order, so an older result never replaces a newer one.
    Promise.all([readCompletionPage(app, null, rowCount), countCompletionsByCourse(app)]).then(
      ([page, counts]) => setHistory({ ...page, counts, revision }),
      () => setHasFailed(true),
    );
  }, [app, shouldLoad, rowCount, revision]);

  function loadNextPage(): void {
    const cursor = history?.nextCursor;
    if (!cursor) return;
    readCompletionPage(app, cursor, PAGE_SIZE).then(
      ({ completions, nextCursor }) =>
        setHistory((current) =>
          current?.nextCursor === cursor
            ? { ...current, completions: [...current.completions, ...completions], nextCursor }
            : current,
        ),
      () => setHasFailed(true),
    );
  }

  function retryLoad(): void {
    setHistory(null);
    setHasFailed(false);
  }

  return { history, hasFailed, loadNextPage, retryLoad };
}
