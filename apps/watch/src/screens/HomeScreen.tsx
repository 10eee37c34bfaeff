import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectSearchProvider } from '../../../../src/settings/settingsSelectors';
import { selectHasWriteFailed } from '../../../../src/store/storageSlice';
import { watchColors } from '../../../../src/styles/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../../src/styles/sizes';
import { Clock } from '../components/Clock';
import { EDGE_BUTTON_MARGIN, EdgeButton } from '../components/EdgeButton';
import { useAddressEntry } from '../components/keyboard/useAddressEntry';
import { PillButton } from '../components/PillButton';
import { RoundButton } from '../components/RoundButton';
import { WatchPressable } from '../components/WatchPressable';
import { WatchScreen } from '../components/WatchScreen';
import { useScreenShape } from '../hooks/useScreenShape';
import type { WatchScreenProps } from '../navigation/routes';
import { MAX_CONTROL_FONT_SCALE, textStyles } from '../styles/textStyles';

const REGULAR_SIZES = { top: 55, field: 52, circle: 48, edgeButton: 32 };
const COMPACT_SIZES = { top: 48, field: 48, circle: 38, edgeButton: 27 };

export function HomeScreen({
  navigation,
}: WatchScreenProps<'Home'>): ReactElement {
  const providerName = useAppSelector(selectSearchProvider).name;
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const enterAddress = useAddressEntry();
  const sizes = useScreenShape().isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const providerLabel = `${strings.common.searchWith} ${providerName}`;
  // The shortcuts overlap the invisible top of the edge button's touch target.
  const edgeButtonStyle = {
    marginTop: sizes.edgeButton + EDGE_BUTTON_MARGIN - MIN_TOUCH_SIZE,
  };

  return (
    <WatchScreen>
      <View style={styles.column}>
        <View style={styles.clock}>
          <Clock />
        </View>
        <WatchPressable
          aria-label={providerLabel}
          onPress={() => navigation.navigate('SearchProvider')}
          style={[styles.chipTarget, { height: sizes.top }]}
        >
          <View style={styles.chip}>
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={[textStyles.caption, styles.chipLabel]}
            >
              {providerLabel}
            </Text>
          </View>
        </WatchPressable>
        <PillButton
          icon="magnify"
          label={strings.watch.searchOrAddress}
          onPress={() =>
            enterAddress(url => navigation.navigate('Browser', { url }))
          }
          style={[styles.field, { height: sizes.field }]}
        />
        <View style={styles.shortcuts}>
          <RoundButton
            icon="bookmark"
            label={strings.common.bookmarks}
            diameter={sizes.circle}
            onPress={() => navigation.navigate('Bookmarks')}
          />
          <RoundButton
            icon="history"
            label={strings.common.history}
            diameter={sizes.circle}
            onPress={() => navigation.navigate('History')}
          />
        </View>
        <EdgeButton
          icon={hasWriteFailed ? 'alert' : 'cog'}
          label={strings.common.settings}
          variant={hasWriteFailed ? 'dangerContainer' : 'neutral'}
          height={sizes.edgeButton}
          onPress={() => navigation.navigate('Settings')}
          style={edgeButtonStyle}
        />
      </View>
    </WatchScreen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'space-between' },
  clock: { position: 'absolute', top: 6, left: 0, right: 0 },
  chipTarget: {
    maxWidth: '80%',
    alignSelf: 'center',
    justifyContent: 'flex-end',
  },
  chip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: watchColors.accentContainer,
  },
  chipLabel: { color: watchColors.onAccentContainer },
  field: { marginHorizontal: '5%' },
  shortcuts: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
