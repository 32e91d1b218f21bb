import type { ClocheExpression } from '@/components/illustrations/cloche-illustration';
import { useAppState } from '@/state/app-provider';
import { selectIsAtPickLimit } from '@/state/selectors/menu-selectors';

export function useClocheExpression(): ClocheExpression {
  return useAppState(selectIsAtPickLimit) ? 'asleep' : 'happy';
}
