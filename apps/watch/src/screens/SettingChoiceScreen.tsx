import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { selectTopFavorite } from '../../../../src/bookmarks/bookmarkSelectors';
import { useChooseSetting } from '../../../../src/hooks/useChooseSetting';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSettings } from '../../../../src/settings/settingsSelectors';
import {
  COMPLICATION_TARGETS,
  KEYBOARD_CHOICES,
  TEXT_SCALES,
} from '../../../../src/settings/settingsSlice';
import { watchColors } from '../../../../src/styles/colors';
import { MenuList } from '../components/MenuList';
import { RadioRow } from '../components/RadioRow';
import { WatchScreen } from '../components/WatchScreen';
import type { WatchScreenProps } from '../navigation/routes';

const SAMPLE_FONT_SIZE = 14;

const CHOICE_LISTS = {
  keyboard: KeyboardChoices,
  complicationTarget: ComplicationTargetChoices,
  textScale: TextScaleChoices,
};

export function SettingChoiceScreen({
  route,
}: WatchScreenProps<'SettingChoice'>): ReactElement {
  const ChoiceList = CHOICE_LISTS[route.params.settingName];
  return (
    <WatchScreen>
      <ChoiceList />
    </WatchScreen>
  );
}

function KeyboardChoices(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const chooseSetting = useChooseSetting();
  const rows = KEYBOARD_CHOICES.map(keyboard => (
    <RadioRow
      key={keyboard}
      title={strings.common.keyboardChoices[keyboard]}
      detail={strings.watch.keyboardDetails[keyboard]}
      isSelected={keyboard === settings.keyboard}
      onPress={() => chooseSetting({ keyboard })}
    />
  ));
  return <MenuList title={strings.common.keyboard} rows={rows} />;
}

function ComplicationTargetChoices(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const topFavorite = useAppSelector(selectTopFavorite);
  const chooseSetting = useChooseSetting();
  const details = {
    app: strings.watch.opensHome,
    topFavorite: topFavorite?.title ?? strings.watch.noFavorite,
  };
  const rows = COMPLICATION_TARGETS.map(complicationTarget => (
    <RadioRow
      key={complicationTarget}
      title={strings.common.complicationTargetChoices[complicationTarget]}
      detail={details[complicationTarget]}
      isSelected={complicationTarget === settings.complicationTarget}
      onPress={() => chooseSetting({ complicationTarget })}
    />
  ));
  return <MenuList title={strings.common.complicationTarget} rows={rows} />;
}

function TextScaleChoices(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const chooseSetting = useChooseSetting();
  const rows = TEXT_SCALES.map(textScale => (
    <RadioRow
      key={textScale}
      leading={
        <Text
          style={[styles.sample, { fontSize: SAMPLE_FONT_SIZE * textScale }]}
        >
          {strings.watch.textSample}
        </Text>
      }
      title={strings.common.textSizeChoices[textScale]}
      isSelected={textScale === settings.textScale}
      onPress={() => chooseSetting({ textScale })}
    />
  ));
  return <MenuList title={strings.common.textSize} rows={rows} />;
}

const styles = StyleSheet.create({
  sample: { minWidth: 26, textAlign: 'center', color: watchColors.accent },
});
