import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../locales/useLocale';
import { openScreen } from '../../../navigation/navigationRef';
import { getPhotoSource } from '../../../services/photoSources';
import { useColors } from '../../../theme/useColors';

/**
 * The state of the photo at the API's `path`. Render an Image with `imageProps` unless `status` is 'error'; `retry`
 * then mounts it again.
 */
export function useRemotePhoto(path) {
  const [status, setStatus] = useState('loading');
  const imageProps = useMemo(
    () => ({
      source: getPhotoSource(path),
      // The default would keep the photo on disk.
      cachePolicy: 'memory',
      onLoad: () => setStatus('loaded'),
      onError: () => setStatus('error'),
    }),
    [path],
  );
  return { status, imageProps, retry: () => setStatus('loading') };
}

export function PhotoSpinner() {
  const { t } = useLocale();
  const colors = useColors();
  return <ActivityIndicator aria-label={t('photos.loading')} color={colors.muted} style={StyleSheet.absoluteFill} />;
}

/** Photo `index` of `paths`, cropped to the size that `className` or `style` sets. It opens the viewer. */
export function RemotePhoto({ paths, index, isCompact = false, className = '', style }) {
  const { t } = useLocale();
  const { status, imageProps, retry } = useRemotePhoto(paths[index]);
  const hasFailed = status === 'error';

  return (
    <Pressable
      role="button"
      aria-label={t(hasFailed ? 'photos.retry' : 'photos.open', { number: index + 1, total: paths.length })}
      onPress={hasFailed ? retry : () => openScreen('PhotoViewer', { paths, index })}
      className={`items-center justify-center gap-1 overflow-hidden bg-surfaceSubtle active:opacity-70 ${className}`}
      style={style}
    >
      {!hasFailed && <Image {...imageProps} contentFit="cover" style={StyleSheet.absoluteFill} />}
      {status === 'loading' && <PhotoSpinner />}
      {hasFailed && <Icon name="refresh" size={26} color="muted" />}
      {hasFailed && !isCompact && (
        <Text variant="small" color="muted" className="px-6 text-center">
          {t('photos.retry')}
        </Text>
      )}
    </Pressable>
  );
}
