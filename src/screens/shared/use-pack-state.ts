import type { IconName } from '@/components/icon';
import { getPackActivities, type Pack } from '@/domain/catalogue';
import { getPackStatus, type PackStatus } from '@/domain/pack-access';
import { useAppState } from '@/state/app-provider';
import { selectPackAccess } from '@/state/selectors/pack-selectors';

type StatusBadge = { icon: IconName; label: string };

type PackViewState = {
  status: PackStatus;
  statusBadge: StatusBadge;
  isAvailable: boolean;
  isEarnable: boolean;
  isEarned: boolean;
  isHidden: boolean;
};

export function usePackState(pack: Pack): PackViewState {
  const catalogue = useAppState((state) => state.catalogue);
  const access = useAppState(selectPackAccess);
  const isEarned = useAppState((state) => state.records.packStates.has(pack.id));
  const isHidden = useAppState((state) => state.records.hiddenPacks.has(pack.id));

  const status = getPackStatus(access, pack);
  const isAvailable = access.availablePackIds.has(pack.id);
  const activityCount = getPackActivities(catalogue, pack.id).length;
  const badges: Record<PackStatus, StatusBadge> = {
    unlocked: { icon: 'checkCircle', label: 'On your menu' },
    target: { icon: 'flag', label: isAvailable ? 'Next star' : 'Up next' },
    locked: { icon: 'lock', label: `${activityCount} inside` },
    'premium-only': { icon: 'crown', label: 'Premium' },
  };
  const statusBadge: StatusBadge =
    isAvailable && isHidden ? { icon: 'hidden', label: 'Off the menu' } : badges[status];
  return {
    status,
    statusBadge,
    isAvailable,
    isEarnable: access.earnablePacks.includes(pack),
    isEarned,
    isHidden,
  };
}
