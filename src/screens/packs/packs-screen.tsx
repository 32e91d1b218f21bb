import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VirtualList } from '@/components/virtual-list';
import type { Pack } from '@/domain/catalogue';
import { useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

import { PackTile } from './pack-tile';
import { TargetCard } from './target-card';
import { PointsBadge } from '../shared/points-badge';
import { TabHeader } from '../shared/screen-header';
import { TabScreen, useTabContentPadding } from '../shared/tab-screen';

const CELL_PADDING = SPACING.sm / 2;
const THREE_COLUMN_MIN_WIDTH = 540;

export function PacksScreen(): ReactElement {
  const packs = useAppState((state) => state.catalogue.packs);
  const { contentWidth, hasLargeText } = useLayout();
  const { paddingHorizontal, paddingBottom } = useTabContentPadding();
  const list = useRef<FlashListRef<Pack>>(null);
  useScrollToTop(list);
  const columnCount = (contentWidth >= THREE_COLUMN_MIN_WIDTH ? 3 : 2) - (hasLargeText ? 1 : 0);
  return (
    <TabScreen
      header={
        <TabHeader title="Packs">
          <PointsBadge />
        </TabHeader>
      }
    >
      <VirtualList
        ref={list}
        data={packs}
        numColumns={columnCount}
        keyExtractor={(pack) => pack.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PackTile pack={item} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.cell}>
            <TargetCard />
          </View>
        }
        contentContainerStyle={{
          paddingHorizontal: paddingHorizontal - CELL_PADDING,
          paddingBottom,
        }}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, padding: CELL_PADDING } });
