import { useRef, useState, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../../../../src/hooks/useAnnouncement';
import { strings } from '../../../../../src/localization/strings';
import {
  MIN_TOUCH_SIZE,
  radii,
  spacing,
} from '../../../../../src/styles/sizes';
import {
  createThemedStyles,
  usePalette,
} from '../../../../../src/styles/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { useRevealField } from './FormContent';

export interface FormFieldProps<
  Values extends FieldValues,
> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Returns the error message, or null for a valid text. */
  validate(text: string): string | null;
  hint?: string;
}

/** A labelled text input with an inline error. A password gets a Show button. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  label,
  validate,
  hint,
  secureTextEntry = false,
  ...inputProps
}: FormFieldProps<Values>): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const revealField = useRevealField();
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => validate(text) ?? true },
  });
  const error = fieldState.error?.message;
  const note = error ?? hint;

  useAnnouncement(error);

  return (
    <View ref={containerRef} collapsable={false} style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          accessibilityHint={note}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => {
            setIsFocused(true);
            revealField(containerRef.current);
          }}
          onBlur={() => {
            setIsFocused(false);
            revealField(null);
            field.onBlur();
          }}
          secureTextEntry={secureTextEntry && !isPasswordVisible}
          submitBehavior="submit"
          placeholderTextColor={colors.secondaryText}
          style={styles.input}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            color="secondaryText"
            label={
              isPasswordVisible
                ? strings.phone.hidePassword
                : strings.phone.showPassword
            }
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
      {note && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    frame: {
      flexDirection: 'row',
      borderWidth: 2,
      borderColor: colors.inset,
      borderRadius: radii.input,
      backgroundColor: colors.inset,
    },
    focusedFrame: { borderColor: colors.accent },
    invalidFrame: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      fontSize: 16,
      color: colors.text,
    },
  }),
);
