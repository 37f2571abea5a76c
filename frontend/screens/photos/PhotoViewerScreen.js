import { Image } from 'expo-image';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { ErrorState } from '../../components/query/ErrorState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useLocale } from '../../locales/useLocale';
import { useIsOnline } from '../../stores/connectivity';
import { PhotoSpinner, useRemotePhoto } from '../shared/photos/RemotePhoto';

const INDEX_OFFSETS_BY_SWIPE = { left: 1, right: -1, up: 0, down: 0 };

/** The route parameters are the API `paths` of the photos and the `index` of the one on screen. */
export function PhotoViewerScreen({ navigation, route }) {
  const { t } = useLocale();
  const { paths, index } = route.params;
  const position = { number: index + 1, total: paths.length };
  const hasOthers = paths.length > 1;
  const moveIndex = (offset) => navigation.setParams({ index: (index + offset + paths.length) % paths.length });

  return (
    <Screen>
      <ZoomablePhoto
        key={paths[index]}
        path={paths[index]}
        label={t('photos.label', position)}
        onSwipe={(direction) => moveIndex(INDEX_OFFSETS_BY_SWIPE[direction])}
      />
      <Footer>
        <View className="min-h-11 flex-row items-center gap-3">
          {hasOthers && <IconButton icon="chevron-back" label={t('photos.previous')} onPress={() => moveIndex(-1)} />}
          <View className="flex-1 items-center">
            {hasOthers && (
              <Text weight="bold" isTabular>
                {t('photos.position', position)}
              </Text>
            )}
            <Text variant="caption" color="muted" className="text-center">
              {t('photos.zoomHint')}
            </Text>
          </View>
          {hasOthers && <IconButton icon="chevron-forward" label={t('photos.next')} onPress={() => moveIndex(1)} />}
        </View>
      </Footer>
    </Screen>
  );
}

function ZoomablePhoto({ path, label, onSwipe }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { status, imageProps, retry } = useRemotePhoto(path);
  const [frameSize, setFrameSize] = useState(useWindowDimensions());
  const [aspectRatio, setAspectRatio] = useState(1);

  function handleLoad({ source }) {
    setAspectRatio(source.width / source.height);
    imageProps.onLoad();
  }

  if (status === 'error') {
    const error = { code: isOnline ? 'evidence_unavailable' : 'network' };
    return (
      <ScrollContent>
        <ErrorState title={t('photos.loadError')} error={error} onRetry={retry} />
      </ScrollContent>
    );
  }
  return (
    <View
      className="flex-1 overflow-hidden bg-surfaceInverse"
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
    >
      <ResumableZoom extendGestures onSwipe={onSwipe}>
        <Image
          {...imageProps}
          onLoad={handleLoad}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          style={fitContainer(aspectRatio, frameSize)}
        />
      </ResumableZoom>
      {status === 'loading' && <PhotoSpinner />}
    </View>
  );
}
