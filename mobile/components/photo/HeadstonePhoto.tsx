import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import { usePhotoUri, useStorageKey, useUploadFailure } from '@/hooks/usePhotos';
import { PhotoViewer } from './PhotoViewer';

function RetryBadge({ photoId }: { photoId: string }): ReactElement | null {
  const { reason, retry } = useUploadFailure(photoId);
  if (!reason) return null;
  return (
    <>
      <Button
        label="Not sent – retry"
        kind="danger"
        icon="refresh"
        className="absolute right-2 top-2"
        onPress={retry}
      />
      <Text variant="small" tone="quiet">
        This photo is only on this device. {reason}
      </Text>
    </>
  );
}

export function HeadstonePhoto({ photoId }: { photoId: string }): ReactElement {
  const { data: uri, error, refetch } = usePhotoUri(photoId);
  const uploaded = useStorageKey(photoId) !== null;
  const [zoomed, setZoomed] = useState(false);

  if (error) {
    return (
      <View className="gap-2">
        <Callout>This photo has not been fetched to this device yet. {error.message}</Callout>
        <Button label="Fetch the photo" kind="secondary" onPress={() => refetch()} />
      </View>
    );
  }
  if (uri === null) {
    return (
      <Callout>
        {uploaded
          ? 'Photo missing: it is not on this server.'
          : 'Photo missing: the device that took it has not sent it yet.'}
      </Callout>
    );
  }
  return (
    <View className="gap-1">
      <Touchable
        aria-label="Show the headstone photo full screen"
        className="h-56 justify-center overflow-hidden rounded-xl bg-page"
        onPress={() => setZoomed(true)}
      >
        {uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel="Headstone"
            contentFit="contain"
            cachePolicy="memory"
            style={{ flex: 1 }}
          />
        ) : (
          <ActivityIndicator color={COLORS.olive} aria-label="Fetching the photo" />
        )}
      </Touchable>
      {!uploaded && <RetryBadge photoId={photoId} />}
      {zoomed && uri && <PhotoViewer uri={uri} onClose={() => setZoomed(false)} />}
    </View>
  );
}
