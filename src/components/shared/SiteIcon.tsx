import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { getInitial, getTileColorIndex } from '../../favicons/letterTile';
import { useFavicon } from '../../hooks/useFavicon';
import { letterTileColors } from '../../styles/colors';
import { getDisplayHost } from '../../url/webUrl';

interface SiteIconProps {
  /** A normalized URL, or null while the site has no valid address. */
  url: string | null;
  title: string;
  size: number;
  borderRadius: number;
}

/** The site's favicon, or a letter tile while it has none. */
export function SiteIcon({
  url,
  title,
  size,
  borderRadius,
}: SiteIconProps): ReactElement {
  const pngBase64 = useFavicon(url);
  const { backgrounds, iconBackground } = letterTileColors;
  const colorIndex = getTileColorIndex(
    url ? getDisplayHost(url) : '',
    backgrounds.length,
  );
  const backgroundColor = pngBase64 ? iconBackground : backgrounds[colorIndex];
  const iconSize = Math.round(size * 0.7);

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      {pngBase64 ? (
        <Image
          testID="favicon"
          source={{ uri: `data:image/png;base64,${pngBase64}` }}
          resizeMode="contain"
          fadeDuration={0}
          style={{ width: iconSize, height: iconSize, borderRadius: size / 8 }}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.letter, { fontSize: size * 0.46 }]}
        >
          {getInitial(title)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  letter: { color: letterTileColors.letter, fontWeight: '700' },
});
