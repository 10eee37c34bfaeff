import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../../../src/components/shared/Icon';
import { strings } from '../../../../../src/localization/strings';
import { shadows } from '../../../../../src/styles/shadows';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../../../src/styles/sizes';
import {
  createThemedStyles,
  usePalette,
} from '../../../../../src/styles/theme';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onQueryChange(query: string): void;
}

export function SearchField({
  label,
  query,
  onQueryChange,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View style={styles.field}>
      <Icon name="magnify" size={22} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onQueryChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          color="secondaryText"
          label={strings.phone.search.clear}
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.lg,
      marginBottom: spacing.xs,
      paddingLeft: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.card,
      boxShadow: shadows.control,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.sm,
      fontSize: 16,
      color: colors.text,
    },
  }),
);
