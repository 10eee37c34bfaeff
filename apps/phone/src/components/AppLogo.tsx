import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../src/components/shared/Icon';
import { phoneLightColors } from '../../../../src/styles/colors';
import { radii } from '../../../../src/styles/sizes';

/** The logo has the same colours in both themes. */
export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <View
      style={[
        styles.ring,
        { width: size, height: size, borderWidth: size / 11 },
      ]}
    >
      <Icon name="web" size={size * 0.55} color={phoneLightColors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderColor: phoneLightColors.onAccentContainer,
    backgroundColor: phoneLightColors.accent,
  },
});
