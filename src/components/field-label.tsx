import type { ReactElement } from 'react';

import { AppText } from './app-text';

export function FieldLabel({
  label,
  isOptional,
}: {
  label: string;
  isOptional?: boolean;
}): ReactElement {
  return (
    <AppText variant="labelSmall">
      {label}
      {isOptional && (
        <AppText variant="caption" color="onSurfaceVariant">
          {'  Optional'}
        </AppText>
      )}
    </AppText>
  );
}
