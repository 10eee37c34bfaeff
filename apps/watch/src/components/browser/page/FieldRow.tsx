import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  Icon,
  type IconName,
} from '../../../../../../src/components/shared/Icon';
import { strings } from '../../../../../../src/localization/strings';
import { MAX_LABEL_LENGTH } from '../../../../../../src/page/html/text';
import type { FieldBlock } from '../../../../../../src/page/pageModel';
import { watchColors } from '../../../../../../src/styles/colors';
import { PillButton } from '../../PillButton';
import { PageCard } from './PageCard';
import { usePageContext } from './PageContext';
import { CARD_OUTSET } from './pageStyles';
import type { FormActions } from './useFormActions';

/** Of fixed length, so that it does not reveal the password's. */
const PASSWORD_MASK = '••••••••';

const CHOICE_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  option: { checked: 'check', unchecked: 'circle-small' },
} as const;

interface FieldRowProps {
  /** With the user's edits applied. */
  field: FieldBlock['field'];
  form: FormActions;
}

export function FieldRow({ field, form }: FieldRowProps): ReactElement {
  const label = field.label || strings.browser.fieldLabels[field.kind];
  switch (field.kind) {
    case 'text': {
      const isMasked = field.inputKind === 'password' && field.value !== '';
      const shownValue = field.value.slice(0, MAX_LABEL_LENGTH);
      return (
        <ValueRow
          label={label}
          value={isMasked ? PASSWORD_MASK : shownValue}
          spokenValue={isMasked ? strings.browser.passwordEntered : shownValue}
          icon="pencil-outline"
          onPress={() => form.enterText(field, label)}
        />
      );
    }
    case 'select': {
      const isExpanded = form.openSelectId === field.id;
      return (
        <ValueRow
          label={label}
          value={field.options[field.selectedIndex].label}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          isExpanded={isExpanded}
          onPress={() => form.toggleSelect(field)}
        />
      );
    }
    case 'checkbox':
    case 'radio':
      return (
        <ChoiceRow
          kind={field.kind}
          label={label}
          isChecked={field.isChecked}
          onPress={() =>
            form.editField({
              ...field,
              isChecked: field.kind === 'radio' || !field.isChecked,
            })
          }
        />
      );
    case 'submit':
      return (
        <PillButton
          label={label}
          onPress={() => form.submitForm(field)}
          style={styles.submit}
        />
      );
  }
}

interface ValueRowProps {
  label: string;
  value: string;
  spokenValue?: string;
  icon: IconName;
  isExpanded?: boolean;
  onPress(): void;
}

function ValueRow({
  label,
  value,
  spokenValue = value,
  icon,
  isExpanded,
  onPress,
}: ValueRowProps): ReactElement {
  const { styles: pageStyles } = usePageContext();
  const isEmpty = value === '';
  return (
    <PageCard
      aria-label={isEmpty ? label : `${label}, ${spokenValue}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.input}
    >
      <View style={styles.text}>
        <Text
          numberOfLines={2}
          style={[
            isEmpty ? pageStyles.body : pageStyles.note,
            styles.inputLabel,
          ]}
        >
          {label}
        </Text>
        {!isEmpty && (
          <Text numberOfLines={3} style={pageStyles.body}>
            {value}
          </Text>
        )}
      </View>
      <Icon name={icon} size={18} color={watchColors.accent} />
    </PageCard>
  );
}

interface ChoiceRowProps {
  kind: keyof typeof CHOICE_ICONS;
  label: string;
  isChecked: boolean;
  onPress(): void;
}

/** A checkbox, a radio button or an option of a select field. */
export function ChoiceRow({
  kind,
  label,
  isChecked,
  onPress,
}: ChoiceRowProps): ReactElement {
  const { styles: pageStyles } = usePageContext();
  return (
    <PageCard
      role={kind === 'checkbox' ? 'checkbox' : 'radio'}
      style={kind === 'option' && styles.option}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
    >
      <Icon
        name={CHOICE_ICONS[kind][isChecked ? 'checked' : 'unchecked']}
        size={20}
        color={isChecked ? watchColors.accent : watchColors.secondaryText}
      />
      <Text style={[pageStyles.body, styles.text]}>{label}</Text>
    </PageCard>
  );
}

const styles = StyleSheet.create({
  input: { borderWidth: 1, borderColor: watchColors.functionKey },
  inputLabel: { color: watchColors.secondaryText },
  option: { backgroundColor: watchColors.accentContainer },
  text: { flex: 1 },
  submit: { marginHorizontal: -CARD_OUTSET, marginVertical: 3 },
});
