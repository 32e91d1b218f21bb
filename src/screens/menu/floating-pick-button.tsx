import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { flex } from '@/components/box';
import { ClocheIllustration } from '@/components/illustrations/cloche-illustration';
import { Reveal } from '@/components/reveal';
import { Touchable } from '@/components/touchable';
import { FLOATING_SHADOW, RADII } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { useClocheExpression } from '../shared/use-cloche-expression';
import { usePickActivity } from '../shared/use-pick-activity';

export function FloatingPickButton(): ReactElement {
  const { colors } = useAppTheme();
  const expression = useClocheExpression();
  const pickActivity = usePickActivity(null);
  return (
    <Reveal effect="pop" style={styles.shadow}>
      <Touchable
        aria-label="Lift the cloche"
        onPress={pickActivity}
        style={[
          flex.center,
          styles.button,
          { backgroundColor: colors.brand, borderColor: colors.brandVariant },
        ]}
      >
        <ClocheIllustration width={48} expression={expression} />
      </Touchable>
    </Reveal>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: RADII.full, boxShadow: FLOATING_SHADOW },
  button: { width: 62, height: 62, paddingBottom: 4, borderWidth: 1, borderRadius: RADII.full },
});
