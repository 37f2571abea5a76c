import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useDevice } from '../../device/DeviceContext';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useLocale } from '../../locales/useLocale';
import { removeDraftPhoto, useDraftPhotos } from '../../stores/requestDraftStore';
import { showToast } from '../../stores/toastStore';
import { MAX_PHOTO_COUNT } from '../../utils/ticketRequests';
import { PhotoSpinner } from '../shared/photos/RemotePhoto';
import { FieldLabel } from './RequestFields';
import { useAddPhotos } from './useAddPhotos';

export const THUMBNAIL_CLASS = 'h-[88px] w-[88px] rounded-xl';

// A tile has a fixed size.
const MAX_TILE_TEXT_SCALE = 1.4;

export function PhotoField({ draftKey, hint }) {
  const { t } = useLocale();
  const photos = useDraftPhotos(draftKey);
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const addition = useAddPhotos(draftKey, remainingCount);

  return (
    <View className="gap-2">
      <FieldLabel label={t('requests.photos.label', { maxCount: MAX_PHOTO_COUNT })} />
      <View className="flex-row flex-wrap gap-2.5">
        {photos.map((photo, index) => (
          <UploadTile key={photo.fileName} draftKey={draftKey} photo={photo} number={index + 1} />
        ))}
        {addition.isPending && remainingCount > 0 && (
          <View className={`${THUMBNAIL_CLASS} bg-border`}>
            <PhotoSpinner />
          </View>
        )}
        {!addition.isPending && remainingCount > 0 && (
          <>
            <SourceTile icon="camera-outline" label={t('requests.photos.camera')} onPress={addition.addFromCamera} />
            <SourceTile icon="images-outline" label={t('requests.photos.library')} onPress={addition.addFromLibrary} />
          </>
        )}
      </View>
      {addition.isError && <FieldError message={t('requests.photos.addFailed')} />}
      {addition.isCameraBlocked && (
        <Banner tone="warning" message={t('requests.photos.cameraBlocked')}>
          <TextButton label={t('requests.photos.openSettings')} onPress={addition.unblockCamera} />
        </Banner>
      )}
      <Text variant="small" color="muted">
        {hint}
      </Text>
    </View>
  );
}

export function DraftThumbnail({ fileName, children }) {
  const { photoStorage } = useDevice();
  return (
    <View className={`${THUMBNAIL_CLASS} overflow-hidden bg-border`}>
      <Image source={{ uri: photoStorage.getUri(fileName) }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

function UploadTile({ draftKey, photo, number }) {
  const { t, describeError } = useLocale();
  const { photoStorage } = useDevice();
  const upload = usePhotoUpload(draftKey, photo, { onError: (error) => showToast(describeError(error)) });

  function removePhoto() {
    removeDraftPhoto(draftKey, photo.fileName);
    photoStorage.deletePhoto(photo.fileName);
  }

  return (
    <DraftThumbnail fileName={photo.fileName}>
      {upload.hasFailed && (
        <Pressable
          role="button"
          aria-label={t('requests.photos.retryLabel', { number })}
          onPress={upload.retry}
          className="flex-1 items-center justify-end bg-scrim pb-2 active:opacity-70"
        >
          <Icon name="refresh" color="onInverse" />
          <View className="mt-1 rounded-lg bg-signal px-2 py-0.5">
            <Text variant="caption" weight="bold" color="onSignal" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
              {t('requests.photos.retry')}
            </Text>
          </View>
        </Pressable>
      )}
      {!upload.hasFailed && !photo.attachmentId && (
        <View
          accessible
          role="progressbar"
          aria-label={t('requests.photos.uploading', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(upload.progress * 100)}
          className="flex-1 justify-end bg-scrim p-2.5"
        >
          <ProgressBar fraction={upload.progress} color="accent" className="h-1.5" />
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t('requests.photos.remove', { number })}
        onPress={removePhoto}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-surfaceInverse">
          <Icon name="close" size={16} color="onInverse" />
        </View>
      </Pressable>
    </DraftThumbnail>
  );
}

function SourceTile({ icon, label, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${THUMBNAIL_CLASS} items-center justify-center gap-1 border border-dashed border-muted active:opacity-70`}
    >
      <Icon name={icon} size={24} color="muted" />
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_TILE_TEXT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
