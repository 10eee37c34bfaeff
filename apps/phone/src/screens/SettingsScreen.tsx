import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectTopFavorite } from '../../../../src/bookmarks/bookmarkSelectors';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import {
  selectSearchProvider,
  selectSettings,
} from '../../../../src/settings/settingsSelectors';
import {
  COMPLICATION_TARGETS,
  KEYBOARD_CHOICES,
  TEXT_SCALES,
} from '../../../../src/settings/settingsSlice';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { RowGroup } from '../components/Card';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { SegmentedControl } from '../components/settings/SegmentedControl';
import {
  InfoRow,
  LinkRow,
  SwitchRow,
} from '../components/settings/SettingRows';
import { SyncStatusRow } from '../components/sync/SyncIndicators';
import { useExportBookmarks } from '../hooks/useExportBookmarks';
import type { PhoneNavigation, SectionScreenProps } from '../navigation/routes';

const { common, phone } = strings;

export function SettingsScreen({
  onOpenDrawer,
}: SectionScreenProps): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  return (
    <Screen title={common.settings} onOpenDrawer={onOpenDrawer}>
      <ScrollContent>
        <RowGroup title={strings.account.sync}>
          <SyncStatusRow onPress={() => navigation.navigate('Account')} />
        </RowGroup>
        <WatchSettings />
        <ReadingSettings />
        <DataSettings />
      </ScrollContent>
    </Screen>
  );
}

function WatchSettings(): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const provider = useAppSelector(selectSearchProvider);
  const topFavorite = useAppSelector(selectTopFavorite);
  const isFavoriteMissing =
    settings.complicationTarget === 'topFavorite' && topFavorite === null;

  return (
    <RowGroup title={phone.settings.watchSection}>
      <LinkRow
        icon="magnify"
        color="accent"
        title={common.searchWith}
        detail={provider.name}
        onPress={() => navigation.navigate('SearchProvider')}
      />
      <InfoRow icon="keyboard" color="violet" title={common.keyboard}>
        <SegmentedControl
          label={common.keyboard}
          values={KEYBOARD_CHOICES}
          valueLabels={common.keyboardChoices}
          selectedValue={settings.keyboard}
          onSelect={keyboard => dispatch(updateSettings({ keyboard }))}
        />
      </InfoRow>
      <InfoRow
        icon="watch"
        color="star"
        title={common.complicationTarget}
        note={isFavoriteMissing ? phone.settings.noFavorite : undefined}
      >
        <SegmentedControl
          label={common.complicationTarget}
          values={COMPLICATION_TARGETS}
          valueLabels={common.complicationTargetChoices}
          selectedValue={settings.complicationTarget}
          onSelect={complicationTarget =>
            dispatch(updateSettings({ complicationTarget }))
          }
        />
      </InfoRow>
      <SwitchRow
        icon="history"
        color="teal"
        title={common.saveHistory}
        isOn={settings.historyEnabled}
        onChange={historyEnabled =>
          dispatch(updateSettings({ historyEnabled }))
        }
      />
    </RowGroup>
  );
}

function ReadingSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <RowGroup title={phone.settings.readingSection}>
      <InfoRow icon="format-size" color="accent" title={common.textSize}>
        <SegmentedControl
          label={common.textSize}
          values={TEXT_SCALES}
          valueLabels={common.textSizeChoices}
          selectedValue={settings.textScale}
          onSelect={textScale => dispatch(updateSettings({ textScale }))}
        />
      </InfoRow>
      <SwitchRow
        icon="image"
        color="violet"
        title={common.loadImages}
        detail={phone.settings.imagesDetail}
        isOn={settings.imagesEnabled}
        onChange={imagesEnabled => dispatch(updateSettings({ imagesEnabled }))}
      />
    </RowGroup>
  );
}

function DataSettings(): ReactElement {
  const navigation = useNavigation<PhoneNavigation>();
  const { isExporting, exportBookmarks } = useExportBookmarks();
  return (
    <RowGroup title={phone.settings.dataSection}>
      <LinkRow
        icon="import"
        color="accent"
        title={phone.import.title}
        detail={phone.settings.importDetail}
        onPress={() => navigation.navigate('Import')}
      />
      <LinkRow
        icon="export"
        color="accent"
        title={phone.export.title}
        detail={phone.settings.exportDetail}
        isBusy={isExporting}
        onPress={exportBookmarks}
      />
      <LinkRow
        icon="shield-lock"
        color="success"
        title={phone.privacy.title}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
