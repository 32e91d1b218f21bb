import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { IconRow } from '@/components/icon-row';
import { shareBackup, shareHistoryCsv } from '@/state/actions/data-actions';
import { useApp } from '@/state/app-provider';

import { ProgressDialog } from './progress-dialog';
import { useRestoreFlow } from './use-restore-flow';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';

export function BackupScreen(): ReactElement {
  const app = useApp();
  const { startRestore, restoreDialog } = useRestoreFlow();
  const [exportFraction, setExportFraction] = useState<number | null>(null);

  async function runExport(shareFile: typeof shareBackup): Promise<void> {
    setExportFraction(0);
    await shareFile(app, setExportFraction);
    setExportFraction(null);
  }

  return (
    <Screen header={<ScreenHeader title="Backup and export" />}>
      <View>
        <EmptyState
          isSmall
          expression="happy"
          title="Boxed up to go"
          text="Your menu lives only on this phone. A backup takes it to the next one."
        />
      </View>
      <Card>
        <IconRow
          title="Save a backup"
          subtitle="Everything, in one file"
          icon="share"
          tint="indigo"
          onPress={() => runExport(shareBackup)}
        />
        <IconRow
          title="Restore a backup"
          subtitle="You’ll see what’s in it first"
          icon="download"
          tint="teal"
          onPress={startRestore}
        />
      </Card>
      <Card>
        <IconRow
          title="Export history"
          subtitle="For any spreadsheet app"
          icon="history"
          tint="pink"
          onPress={() => runExport(shareHistoryCsv)}
        />
      </Card>
      {exportFraction !== null && exportFraction < 1 && (
        <ProgressDialog title="Preparing your file" fraction={exportFraction} />
      )}
      {restoreDialog}
    </Screen>
  );
}
