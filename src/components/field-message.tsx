import type { ReactElement } from 'react';

import { AppText } from './app-text';
import { flex, Row } from './box';
import { Icon } from './icon';
import { useAnnouncement } from './use-announcement';

type FieldMessageProps = { text: string; isError: boolean };

export function FieldMessage({ text, isError }: FieldMessageProps): ReactElement {
  const tint = isError ? 'red' : 'amber';
  useAnnouncement(text);
  return (
    <Row gap="xs" style={flex.shrink}>
      <Icon name={isError ? 'warning' : 'info'} size={16} tint={tint} />
      <AppText variant="caption" tint={tint} style={flex.shrink}>
        {text}
      </AppText>
    </Row>
  );
}
