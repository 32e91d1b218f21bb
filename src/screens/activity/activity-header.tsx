import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { IconButton } from '@/components/icon-button';
import type { Activity } from '@/domain/activity';
import { deleteOwnActivity, setFavourite } from '@/state/actions/activity-actions';
import { useApp, useAppState } from '@/state/app-provider';

import { goBack } from '../shared/navigation';
import { ScreenHeader } from '../shared/screen-header';

function OwnActivityButtons({ activityId }: { activityId: string }): ReactElement {
  const app = useApp();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteActivity(): Promise<void> {
    if (await deleteOwnActivity(app, activityId)) goBack();
  }

  return (
    <>
      <IconButton
        icon="trash"
        accessibilityLabel="Delete"
        background="surface"
        onPress={() => setIsConfirmingDelete(true)}
      />
      <IconButton
        icon="edit"
        accessibilityLabel="Edit"
        background="surface"
        onPress={() => router.navigate(`/activity-form?id=${activityId}`)}
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title="Delete this activity?"
          text="It leaves your menu for good. Your history and points stay."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={deleteActivity}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

export function ActivityHeader({ activity }: { activity: Activity }): ReactElement {
  const app = useApp();
  const isFavourite = useAppState((state) => state.records.favourites.has(activity.id));
  return (
    <ScreenHeader buttonBackground="surface">
      {activity.source === 'own' && <OwnActivityButtons activityId={activity.id} />}
      <IconButton
        icon="heart"
        accessibilityLabel={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
        background="surface"
        weight={isFavourite ? 'fill' : 'bold'}
        tint={isFavourite ? 'pink' : undefined}
        onPress={() => setFavourite(app, activity.id, !isFavourite)}
      />
    </ScreenHeader>
  );
}
