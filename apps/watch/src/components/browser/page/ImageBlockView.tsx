import { useMemo, useState, type ReactElement } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text,
  View,
  type ImageLoadEvent,
} from 'react-native';
import { TouchTarget } from '../../../../../../src/components/shared/TouchTarget';
import { Icon } from '../../../../../../src/components/shared/Icon';
import { useAppSelector } from '../../../../../../src/hooks/useStore';
import { strings } from '../../../../../../src/localization/strings';
import type { ImageBlock } from '../../../../../../src/page/pageModel';
import { selectImageUrl } from '../../../../../../src/page/selectImageUrl';
import { getImageFrame } from '../../../../../../src/page/session/getImageFrame';
import type { PageState } from '../../../../../../src/page/session/pageState';
import { useWatchServices } from '../../../../../../src/services/ServicesContext';
import { selectSettings } from '../../../../../../src/settings/settingsSelectors';
import { watchColors } from '../../../../../../src/styles/colors';
import { radii, spacing } from '../../../../../../src/styles/sizes';
import { useScreenShape } from '../../../hooks/useScreenShape';
import { PageCard } from './PageCard';
import { usePageContext } from './PageContext';

/** Rounding would crop a smaller image, such as an icon or a formula. */
const MIN_ROUNDED_HEIGHT = 40;

interface ImageBlockViewProps {
  block: ImageBlock;
  imageSizes: PageState['imageSizes'];
}

/** The list mounts only the rows near its viewport, and only those load an image. */
export function ImageBlockView({
  block,
  imageSizes,
}: ImageBlockViewProps): ReactElement | null {
  const {
    page,
    contentWidth,
    openLink,
    setImageSize,
    styles: pageStyles,
  } = usePageContext();
  const { PageImage } = useWatchServices();
  const screen = useScreenShape();
  const imagesEnabled = useAppSelector(
    state => selectSettings(state).imagesEnabled,
  );
  const url = useMemo(
    () =>
      imagesEnabled
        ? selectImageUrl(
            block,
            page.baseUrl,
            PixelRatio.getPixelSizeForLayoutSize(contentWidth),
          )
        : null,
    [block, contentWidth, imagesEnabled, page.baseUrl],
  );
  // A URL rather than a flag, because the list recycles this component for other blocks.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (url === null || url === failedUrl) {
    return <ImageFallback block={block} />;
  }

  const naturalSize = imageSizes[url];
  const frame = getImageFrame(block, naturalSize, {
    width: contentWidth,
    height: screen.height,
  });
  const handleLoad = ({ nativeEvent: { source } }: ImageLoadEvent) => {
    if (naturalSize === undefined) {
      setImageSize(url, { width: source.width, height: source.height });
    }
  };
  const label = block.caption || strings.browser.image;
  const { href } = block;
  const image = (
    <PageImage
      key={url}
      source={{ uri: url }}
      accessible
      role="img"
      aria-label={label}
      resizeMethod="resize"
      onLoad={handleLoad}
      onError={() => setFailedUrl(url)}
      style={[
        frame,
        naturalSize ? styles.loadedImage : styles.pendingImage,
        frame.height >= MIN_ROUNDED_HEIGHT && styles.roundedImage,
      ]}
    />
  );

  return (
    <View style={styles.figure}>
      {href === undefined ? (
        image
      ) : (
        <TouchTarget
          role="link"
          aria-label={label}
          onPress={() => openLink(href)}
          style={styles.link}
        >
          {image}
        </TouchTarget>
      )}
      {block.isCaptionVisible && (
        <Text style={[pageStyles.note, styles.caption]}>{block.caption}</Text>
      )}
    </View>
  );
}

/** The text in place of an image that is turned off, unsupported or failed. */
function ImageFallback({
  block: { caption, href },
}: {
  block: ImageBlock;
}): ReactElement | null {
  const { openLink, styles: pageStyles } = usePageContext();
  const icon = (
    <Icon name="image-outline" size={16} color={watchColors.secondaryText} />
  );

  if (href !== undefined) {
    return (
      <PageCard role="link" onPress={() => openLink(href)}>
        {icon}
        <Text
          numberOfLines={3}
          style={[pageStyles.note, styles.fallbackText, styles.linkText]}
        >
          {caption || strings.browser.image}
        </Text>
      </PageCard>
    );
  }
  return caption === '' ? null : (
    <View style={styles.fallback}>
      {icon}
      <Text style={[pageStyles.note, styles.fallbackText]}>{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center', gap: 3, marginVertical: spacing.xs },
  link: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pendingImage: { backgroundColor: watchColors.card },
  // Both black and white artwork with transparency stay visible on this grey.
  loadedImage: { backgroundColor: watchColors.secondaryText },
  roundedImage: { borderRadius: radii.segment },
  caption: { textAlign: 'center' },
  fallback: { flexDirection: 'row', gap: spacing.xs, marginVertical: 3 },
  fallbackText: { flex: 1 },
  linkText: { color: watchColors.accent },
});
