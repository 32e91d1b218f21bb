import type { ClocheExpression } from '@/components/illustrations/cloche-illustration';
import { useAppState } from '@/state/app-provider';
import { selectRemainingPickCount } from '@/state/selectors/menu-selectors';

export function useClocheExpression(): ClocheExpression {
  return useAppState((state) => (selectRemainingPickCount(state) === 0 ? 'asleep' : 'happy'));
}
