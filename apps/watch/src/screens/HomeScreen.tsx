import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../../src/hooks/useStore';
import { strings } from '../../../../src/localization/strings';
import { selectHasWriteFailed } from '../../../../src/store/storageSlice';
import { MIN_TOUCH_SIZE, spacing } from '../../../../src/styles/sizes';
import { EDGE_BUTTON_MARGIN, EdgeButton } from '../components/EdgeButton';
import { useAddressEntry } from '../components/keyboard/useAddressEntry';
import { PillButton } from '../components/PillButton';
import { ProviderChip } from '../components/ProviderChip';
import { RoundButton } from '../components/RoundButton';
import { WatchScreen } from '../components/WatchScreen';
import { useScreenShape } from '../hooks/useScreenShape';
import type { WatchScreenProps } from '../navigation/routes';

/** Keeps the field's label on one line, since Home does not scroll. */
const MAX_FIELD_FONT_SCALE = 1.1;
const REGULAR_SIZES = { field: 52, circle: 48, edgeButton: 32 };
const COMPACT_SIZES = { field: 48, circle: 38, edgeButton: 27 };

export function HomeScreen({
  navigation,
}: WatchScreenProps<'Home'>): ReactElement {
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const enterAddress = useAddressEntry();
  const sizes = useScreenShape().isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  // The shortcuts overlap the invisible top of the edge button's touch target.
  const edgeButtonStyle = {
    marginTop: sizes.edgeButton + EDGE_BUTTON_MARGIN - MIN_TOUCH_SIZE,
  };

  return (
    <WatchScreen>
      <View style={styles.column}>
        <ProviderChip onPress={() => navigation.navigate('SearchProvider')} />
        <PillButton
          icon="magnify"
          label={strings.watch.searchOrAddress}
          maxFontScale={MAX_FIELD_FONT_SCALE}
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
  field: { marginHorizontal: '4%' },
  shortcuts: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
