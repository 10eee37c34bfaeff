import type { ReactElement } from 'react';
import { Icon } from '../../../../src/components/shared/Icon';
import { useAppDispatch, useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import {
  selectSearchProvider,
  selectSettings,
} from '../../../../src/settings/settingsSelectors';
import { updateSettings } from '../../../../src/settings/updateSettings';
import { selectHasWriteFailed } from '../../../../src/store/storageSlice';
import { watchColors } from '../../../../src/styles/colors';
import { selectSyncStatus } from '../../../../src/sync/syncSelectors';
import { ListRow } from '../components/ListRow';
import { MenuList } from '../components/MenuList';
import { SwitchRow } from '../components/SwitchRow';
import { WatchScreen } from '../components/WatchScreen';
import { useWriteFeedback } from '../hooks/useWriteFeedback';
import type { ChoiceSettingName, WatchScreenProps } from '../navigation/routes';
import { SYNC_STATUS_ICONS } from '../styles/syncStatusIcons';

export function SettingsScreen({
  navigation,
}: WatchScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const provider = useAppSelector(selectSearchProvider);
  const syncStatus = useAppSelector(selectSyncStatus);
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const { retryWrite } = useWriteFeedback();
  const { account, common, watch } = strings;

  function openChoices(settingName: ChoiceSettingName): void {
    navigation.navigate('SettingChoice', { settingName });
  }

  function toggleSetting(name: 'historyEnabled' | 'imagesEnabled'): void {
    dispatch(updateSettings({ [name]: !settings[name] }));
  }

  const writeFailureRow = (
    <ListRow
      key="writeFailure"
      leading={<Icon name="alert" size={22} color={watchColors.danger} />}
      title={watch.notSaved}
      detail={watch.tapToRetry}
      onPress={retryWrite}
    />
  );
  const settingRows = [
    <ListRow
      key="searchProvider"
      icon="magnify"
      title={common.searchWith}
      detail={provider.name}
      onPress={() => navigation.navigate('SearchProvider')}
    />,
    <SwitchRow
      key="historyEnabled"
      icon="history"
      title={common.saveHistory}
      isOn={settings.historyEnabled}
      onPress={() => toggleSetting('historyEnabled')}
    />,
    <ListRow
      key="keyboard"
      icon="keyboard"
      title={common.keyboard}
      detail={common.keyboardChoices[settings.keyboard]}
      onPress={() => openChoices('keyboard')}
    />,
    <ListRow
      key="complicationTarget"
      icon="watch"
      title={common.complicationTarget}
      detail={common.complicationTargetChoices[settings.complicationTarget]}
      onPress={() => openChoices('complicationTarget')}
    />,
    <ListRow
      key="textScale"
      icon="format-size"
      title={common.textSize}
      detail={common.textSizeChoices[settings.textScale]}
      onPress={() => openChoices('textScale')}
    />,
    <SwitchRow
      key="imagesEnabled"
      icon="image-outline"
      title={common.loadImages}
      isOn={settings.imagesEnabled}
      onPress={() => toggleSetting('imagesEnabled')}
    />,
    <ListRow
      key="account"
      icon={SYNC_STATUS_ICONS[syncStatus]}
      title={account.title}
      detail={account.statusTitles[syncStatus]}
      onPress={() => navigation.navigate('Account')}
    />,
  ];

  return (
    <WatchScreen>
      <MenuList
        title={common.settings}
        rows={hasWriteFailed ? [writeFailureRow, ...settingRows] : settingRows}
      />
    </WatchScreen>
  );
}
