import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import type { Activity } from '@/domain/activity';

import { useCompleteActivity } from './use-complete-activity';

export function DoneButton({ activity }: { activity: Activity }): ReactElement {
  const completeActivity = useCompleteActivity(activity);
  return <Button label="Done" icon="check" onPress={completeActivity} />;
}
