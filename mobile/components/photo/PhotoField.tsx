import type { PhotoChoice } from '@cemetery/core/actions/photos';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { IconButton } from '@/components/ui/IconButton';
import { useTakePhoto } from '@/hooks/usePhotos';
import { HeadstonePhoto } from './HeadstonePhoto';

interface Props {
  value: PhotoChoice | null;
  onChange(value: PhotoChoice | null): void;
}

export function PhotoField({ value, onChange }: Props): ReactElement {
  const take = useTakePhoto(onChange);
  return (
    <View className="gap-2">
      {value && <HeadstonePhoto photoId={value.id} />}
      <View className="flex-row gap-2">
        <Button
          label={value ? 'Take it again' : 'Take headstone photo'}
          kind="secondary"
          className="flex-1"
          busy={take.isPending}
          onPress={() => take.mutate('camera')}
        />
        <IconButton
          icon="images-outline"
          label="Choose a photo from the library"
          className="w-12 bg-linen"
          onPress={() => take.mutate('library')}
        />
        {value && (
          <IconButton
            icon="trash-outline"
            label="Remove the photo"
            className="w-12 bg-linen"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {take.data && (
        <>
          <Callout>
            Allow camera in Settings to take a photo. The burial can be saved without one.
          </Callout>
          <Button label="Open Settings" kind="plain" onPress={() => Linking.openSettings()} />
        </>
      )}
      {take.error && (
        <Callout problem>
          That picture could not be kept. Try a JPEG or PNG photo, and check that this device has
          room for it. ({take.error.message})
        </Callout>
      )}
    </View>
  );
}
