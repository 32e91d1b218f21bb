import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import type { TintName } from '@/theme/tints';

import { flex } from './box';
import { Icon, type IconName } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { SwitchIndicator } from './switch-indicator';

type IconTileProps = { icon: IconName; tint: TintName };

type IconRowProps = Omit<ListRowProps, 'leading'> & IconTileProps;

export function IconTile({ icon, tint }: IconTileProps): ReactElement {
  const { tints } = useAppTheme();
  return (
    <View style={[flex.center, styles.tile, { backgroundColor: tints[tint].container }]}>
      <Icon name={icon} tint={tint} weight="duotone" size={22} />
    </View>
  );
}

export function IconRow({ icon, tint, ...rowProps }: IconRowProps): ReactElement {
  return <ListRow {...rowProps} leading={<IconTile icon={icon} tint={tint} />} />;
}

export function DisclosureIcon(): ReactElement {
  return <Icon name="forward" size={16} color="onSurfaceVariant" />;
}

/** A row that opens another screen. */
export function LinkRow(props: IconRowProps): ReactElement {
  return <IconRow {...props} trailing={<DisclosureIcon />} />;
}

type SwitchRowProps = IconRowProps & { isOn: boolean; onChange(isOn: boolean): unknown };

/** The whole row is the switch, so it has one large target and one screen reader stop. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <IconRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({ tile: { width: 36, height: 36, borderRadius: RADII.icon } });
