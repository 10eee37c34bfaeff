import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import type {
  TableColumn,
  TableRowBlock,
} from '../../../../../../src/page/pageModel';
import {
  getColumnWidths,
  stackRow,
} from '../../../../../../src/page/tableLayout';
import { watchColors } from '../../../../../../src/styles/colors';
import { radii } from '../../../../../../src/styles/sizes';
import { usePageContext } from './PageContext';
import { CARD_OUTSET, TABLE_FONT_SIZE } from './pageStyles';
import { SpanText } from './SpanText';
import { TextBlockView } from './TextBlockView';

const COLUMN_GAP = 6;
/** Roboto's digit width as a share of the font size, with a little to spare. */
const DIGIT_WIDTH_RATIO = 0.58;

export const TableRowView = memo(TableRow);

/** Every row of a table derives the same widths from the shared `columns`, so they align. */
function TableRow({ block }: { block: TableRowBlock }): ReactElement {
  const { contentWidth, textScale, styles: pageStyles } = usePageContext();
  const { fontScale } = useWindowDimensions();
  const { cells, columns, isHeader, isRightToLeft = false } = block;
  const textWidth = contentWidth - COLUMN_GAP * (columns.length - 1);
  const digitWidth =
    TABLE_FONT_SIZE * textScale * fontScale * DIGIT_WIDTH_RATIO;
  const columnWidths = getColumnWidths(columns, textWidth / digitWidth);

  if (columnWidths === null) {
    return (
      <>
        {stackRow(block).map((line, index) => (
          <TextBlockView key={index} block={line} />
        ))}
      </>
    );
  }
  return (
    <View
      role="row"
      style={[
        styles.row,
        isHeader ? styles.headerRow : styles.bodyRow,
        isRightToLeft && styles.reversedRow,
      ]}
    >
      {cells.map((spans, columnIndex) => (
        <Text
          key={columnIndex}
          style={[
            isHeader ? pageStyles.note : pageStyles.table,
            { flex: columnWidths[columnIndex] },
            isAlignedToEnd(columns, columnIndex) === isRightToLeft
              ? styles.leftCell
              : styles.rightCell,
          ]}
        >
          {spans.map((span, spanIndex) => (
            <SpanText key={spanIndex} span={span} isLinkEnabled />
          ))}
        </Text>
      ))}
    </View>
  );
}

/** Numbers align at their last digit, unless they name the row or crowd the text after them. */
function isAlignedToEnd(columns: TableColumn[], columnIndex: number): boolean {
  return (
    columnIndex > 0 &&
    columns.slice(columnIndex).every(column => column.isNumeric)
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP, paddingVertical: 4 },
  reversedRow: { flexDirection: 'row-reverse' },
  leftCell: { textAlign: 'left' },
  rightCell: { textAlign: 'right' },
  headerRow: {
    marginTop: 6,
    marginHorizontal: -CARD_OUTSET,
    paddingHorizontal: CARD_OUTSET,
    borderRadius: radii.segment,
    backgroundColor: watchColors.card,
  },
  bodyRow: { borderBottomWidth: 1, borderBottomColor: watchColors.border },
});
