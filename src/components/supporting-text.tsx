import type { ReactElement } from 'react';

import { AppText } from './app-text';

type SupportingTextProps = {
  text: string;
  variant?: 'caption' | 'bodySmall' | 'body';
  numberOfLines?: number;
};

/** Centred secondary text, such as an activity's instructions. Empty text renders nothing. */
export function SupportingText({
  text,
  variant = 'caption',
  numberOfLines,
}: SupportingTextProps): ReactElement | null {
  if (text === '') return null;
  return (
    <AppText variant={variant} color="onSurfaceVariant" isCentered numberOfLines={numberOfLines}>
      {text}
    </AppText>
  );
}
