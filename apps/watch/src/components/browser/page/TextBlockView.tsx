import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { getBlockText } from '../../../../../../src/page/blocks/blockText';
import type { TextBlock } from '../../../../../../src/page/pageModel';
import { watchColors } from '../../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../../src/styles/sizes';
import { PageCard } from './PageCard';
import { usePageContext } from './PageContext';
import { CARD_OUTSET, getHeadingStyle, type PageStyles } from './pageStyles';
import { SpanText } from './SpanText';

const LIST_INDENT = 15;
/** Deeper lists indent no further, which leaves room for their text. */
const MAX_INDENT_LEVEL = 3;
/** A host and path, perhaps followed by a date, as printed under a search result. */
const PRINTED_ADDRESS = /^(?:https?:\/\/)?[\w-]+(?:\.[\w-]+)+\/\S*(?: \S+)?$/;
const ADDRESS_LINE_COUNT = 2;

export const TextBlockView = memo(TextBlockRow);

function TextBlockRow({ block }: { block: TextBlock }): ReactElement {
  const { openLink, styles: pageStyles } = usePageContext();
  const { href, isRightToLeft } = block;

  if (href !== undefined) {
    // A bullet adds nothing to a card, but a number does.
    const isNumbered = block.marker !== undefined && /\d/.test(block.marker);
    return (
      <PageCard
        role="link"
        onPress={() => openLink(href)}
        style={[
          block.kind === 'heading' && styles.heading,
          isRightToLeft && styles.reversedRow,
        ]}
      >
        {isNumbered && <Text style={pageStyles.note}>{block.marker}</Text>}
        <BlockText block={block} />
      </PageCard>
    );
  }

  const indent = getIndent(block);
  return (
    <View
      style={[
        styles.row,
        block.kind !== 'paragraph' && styles[block.kind],
        block.kind === 'tableCell' &&
          block.isFirstInRow &&
          styles.firstTableCell,
        isRightToLeft && styles.reversedRow,
        indent > 0 &&
          (isRightToLeft ? { marginRight: indent } : { marginLeft: indent }),
      ]}
    >
      {block.isQuoted && <View style={styles.quoteBar} />}
      {block.marker !== undefined && (
        <Text
          style={[
            pageStyles.body,
            styles.marker,
            isRightToLeft && styles.rightToLeft,
          ]}
        >
          {block.marker}
        </Text>
      )}
      <BlockText block={block} />
    </View>
  );
}

function BlockText({ block }: { block: TextBlock }): ReactElement {
  const { styles: pageStyles } = usePageContext();
  const isLink = block.href !== undefined;
  return (
    <Text
      role={block.kind === 'heading' ? 'heading' : undefined}
      numberOfLines={isPrintedAddress(block) ? ADDRESS_LINE_COUNT : undefined}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        block.isRightToLeft && styles.rightToLeft,
        getTextStyle(block, pageStyles),
        isLink && styles.link,
      ]}
    >
      {block.kind === 'tableCell' && block.label ? (
        <Text style={pageStyles.note}>{`${block.label}  `}</Text>
      ) : null}
      {block.spans.map((span, index) => (
        <SpanText key={index} span={span} isLinkEnabled={!isLink} />
      ))}
    </Text>
  );
}

function isPrintedAddress(block: TextBlock): boolean {
  return block.kind === 'note' && PRINTED_ADDRESS.test(getBlockText(block));
}

function getTextStyle(block: TextBlock, pageStyles: PageStyles): TextStyle {
  switch (block.kind) {
    case 'heading':
      return block.href === undefined
        ? getHeadingStyle(block.level, getBlockText(block), pageStyles)
        : pageStyles.subheading;
    case 'code':
    case 'note':
      return pageStyles[block.kind];
    case 'paragraph':
    case 'tableCell':
      return pageStyles.body;
  }
}

/** A marker occupies its own level, so the blocks that continue an item align with its text. */
function getIndent({ listDepth = 0, marker }: TextBlock): number {
  const level = Math.min(listDepth, MAX_INDENT_LEVEL);
  return Math.max(0, marker === undefined ? level : level - 1) * LIST_INDENT;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginVertical: 3 },
  reversedRow: { flexDirection: 'row-reverse' },
  heading: { marginTop: 6 },
  note: { marginVertical: 2 },
  code: {
    marginHorizontal: -CARD_OUTSET,
    padding: CARD_OUTSET,
    borderRadius: radii.segment,
    backgroundColor: watchColors.card,
  },
  tableCell: { marginVertical: 1 },
  firstTableCell: {
    marginTop: 5,
    paddingTop: 5,
    borderTopWidth: 1,
    borderTopColor: watchColors.border,
  },
  quoteBar: {
    width: 2,
    marginHorizontal: 2,
    borderRadius: 1,
    backgroundColor: watchColors.secondaryText,
  },
  marker: {
    minWidth: LIST_INDENT - spacing.xs,
    color: watchColors.secondaryText,
  },
  text: { flex: 1 },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  link: { color: watchColors.accent },
});
