import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEditedField } from '../../../../../../src/page/forms/formEdits';
import type { PageItem } from '../../../../../../src/page/session/pageItems';
import type { PageState } from '../../../../../../src/page/session/pageState';
import { watchColors } from '../../../../../../src/styles/colors';
import { spacing } from '../../../../../../src/styles/sizes';
import { ChoiceRow, FieldRow } from './FieldRow';
import { ImageBlockView } from './ImageBlockView';
import { SectionRow } from './SectionRow';
import { TableRowView } from './TableRowView';
import { TextBlockView } from './TextBlockView';
import type { FormActions } from './useFormActions';

interface PageItemViewProps {
  content: PageItem['content'];
  pageState: PageState;
  form: FormActions;
}

export function PageItemView({
  content,
  pageState,
  form,
}: PageItemViewProps): ReactElement {
  switch (content.kind) {
    case 'image':
      return (
        <ImageBlockView block={content} imageSizes={pageState.imageSizes} />
      );
    case 'rule':
      return <View role="separator" style={styles.rule} />;
    case 'tableRow':
      return <TableRowView block={content} />;
    case 'section':
      return (
        <SectionRow
          section={content}
          isExpanded={pageState.expandedSectionIds.has(content.id)}
        />
      );
    case 'field':
      return (
        <FieldRow
          field={getEditedField(content.field, pageState.formEdits)}
          form={form}
        />
      );
    case 'option': {
      const { field, optionIndex } = content;
      const { selectedIndex } = getEditedField(field, pageState.formEdits);
      return (
        <ChoiceRow
          kind="option"
          label={field.options[optionIndex].label}
          isChecked={optionIndex === selectedIndex}
          onPress={() => form.chooseOption(field, optionIndex)}
        />
      );
    }
    default:
      return <TextBlockView block={content} />;
  }
}

const styles = StyleSheet.create({
  rule: {
    alignSelf: 'center',
    width: '40%',
    height: 1,
    marginVertical: spacing.sm,
    backgroundColor: watchColors.functionKey,
  },
});
