import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportResult } from '../../../../src/bookmarks/importBookmarkFile';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectHasWriteFailed } from '../../../../src/store/storageSlice';
import { spacing } from '../../../../src/styles/sizes';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Card, RowGroup } from '../components/Card';
import { IconMessage } from '../components/IconMessage';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { CountRow } from '../components/settings/SettingRows';
import {
  useImportBookmarks,
  type ImportState,
} from '../hooks/useImportBookmarks';
import type { PhoneScreenProps } from '../navigation/routes';

const text = strings.phone.import;

export function ImportScreen({
  navigation,
}: PhoneScreenProps<'Import'>): ReactElement {
  const { importState, importFile } = useImportBookmarks();
  const { kind } = importState;
  const hasAddedBookmarks = kind === 'imported' || kind === 'writeFailed';
  const canChooseFile = kind !== 'importing' && !hasAddedBookmarks;

  return (
    <Screen title={text.title}>
      <ScrollContent>
        <ImportStatus importState={importState} />
        {canChooseFile && (
          <>
            <Button
              icon="folder-open-outline"
              label={kind === 'idle' ? text.chooseFile : text.chooseAnotherFile}
              onPress={importFile}
            />
            <ExportHelp />
          </>
        )}
        {hasAddedBookmarks && (
          <>
            <Button
              label={text.viewBookmarks}
              onPress={() =>
                navigation.popTo('Sections', { section: 'bookmarks' })
              }
            />
            <Button
              variant="plain"
              label={text.chooseAnotherFile}
              onPress={importFile}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

function ImportStatus({
  importState,
}: {
  importState: ImportState;
}): ReactElement {
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  switch (importState.kind) {
    case 'idle':
      return (
        <IconMessage
          icon="import"
          color="accent"
          title={text.introTitle}
          message={text.introMessage}
        />
      );
    case 'importing':
      return (
        <Card>
          <IconMessage
            icon="import"
            color="accent"
            title={text.importing}
            message={text.describeProgress(importState.percent)}
          />
          <ProgressBar label={text.importing} percent={importState.percent} />
        </Card>
      );
    case 'imported':
      return <ImportCounts {...importState} />;
    case 'writeFailed':
      return hasWriteFailed ? (
        <IconMessage
          icon="content-save-alert-outline"
          color="danger"
          {...text.writeFailed}
        />
      ) : (
        <IconMessage
          icon="check-bold"
          color="success"
          title={text.savedAfterRetry}
        />
      );
    default: {
      const { title, message } = text.problems[importState.kind];
      return (
        <IconMessage
          icon="file-alert-outline"
          color="danger"
          title={title}
          message={`${message} ${text.unchanged}`}
        />
      );
    }
  }
}

function ImportCounts({
  addedCount,
  alreadySavedCount,
  skippedCount,
}: Extract<ImportResult, { kind: 'imported' }>): ReactElement {
  return (
    <>
      <IconMessage
        icon="check-bold"
        color="success"
        title={text.describeImported(addedCount)}
      />
      <RowGroup>
        <CountRow
          icon="bookmark-plus-outline"
          color="accent"
          title={text.added}
          count={addedCount}
        />
        <CountRow
          icon="bookmark-check-outline"
          color="teal"
          title={text.alreadySaved}
          count={alreadySavedCount}
        />
        <CountRow
          icon="link-off"
          color="secondaryText"
          title={text.skipped}
          detail={skippedCount > 0 ? text.skippedDetail : undefined}
          count={skippedCount}
        />
      </RowGroup>
    </>
  );
}

function ExportHelp(): ReactElement {
  return (
    <RowGroup title={text.helpTitle}>
      {text.help.map(({ browser, steps }) => (
        <View key={browser} accessible style={styles.helpRow}>
          <AppText variant="rowTitle">{browser}</AppText>
          <AppText variant="caption" color="secondaryText">
            {steps}
          </AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  helpRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
