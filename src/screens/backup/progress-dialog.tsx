import type { ReactElement } from 'react';

import { Dialog } from '@/components/dialog';
import { ProgressBar } from '@/components/progress-bar';

export function ProgressDialog({
  title,
  fraction,
}: {
  title: string;
  fraction: number;
}): ReactElement {
  return (
    <Dialog title={title} expression="happy" text="A long history can take a moment.">
      <ProgressBar accessibilityLabel={title} fraction={fraction} />
    </Dialog>
  );
}
