import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import {
  Image,
  View,
  type ImageErrorEvent,
  type ImageLoadEvent,
  type ImageProps,
  type ImageURISource,
} from 'react-native';
import type { HttpClient } from '../../../src/services/HttpClient';

type LoadedImage = ImageLoadEvent['nativeEvent']['source'];

/** An `Image` that loads through `http` and emits the native load events. */
export function createPageImage(http: HttpClient): ComponentType<ImageProps> {
  return function PageImage({ source, onLoad, onError, onLoadEnd, ...props }) {
    const { uri = '' } = source as ImageURISource;
    const [image, setImage] = useState<LoadedImage | null>(null);

    const finishLoad = useEffectEvent((result: LoadedImage | null) => {
      setImage(result);
      if (result === null) {
        const error = `The image at "${uri}" failed to load`;
        onError?.({ nativeEvent: { error } } as ImageErrorEvent);
      } else {
        onLoad?.({ nativeEvent: { source: result } } as ImageLoadEvent);
      }
      onLoadEnd?.();
    });

    useEffect(() => {
      const abortController = new AbortController();
      const { signal } = abortController;
      loadImage(http, uri, signal)
        .catch(() => null)
        .then(result => signal.aborted || finishLoad(result));
      return () => {
        abortController.abort();
        setImage(null);
      };
    }, [uri]);

    if (image === null) {
      return <View style={props.style} />;
    }
    return <Image {...props} source={{ uri: image.uri }} />;
  };
}

async function loadImage(
  http: HttpClient,
  url: string,
  signal: AbortSignal,
): Promise<LoadedImage> {
  const element = document.createElement('img');
  element.src = url.startsWith('data:')
    ? url
    : await createObjectUrl(http, url, signal);
  await element.decode();
  const { src: uri, naturalWidth: width, naturalHeight: height } = element;
  return { uri, width, height };
}

/** The returned URL is valid until `signal` aborts. */
async function createObjectUrl(
  http: HttpClient,
  url: string,
  signal: AbortSignal,
): Promise<string> {
  const { bytes } = await http.sendRequest({
    url,
    accept: 'image/*',
    withCookies: true,
    maxByteCount: 10_000_000,
    timeoutMs: 20_000,
    signal,
  });
  // Without a MIME type the browser decodes raster formats only, as Android does.
  const objectUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
  signal.addEventListener('abort', () => URL.revokeObjectURL(objectUrl));
  return objectUrl;
}
