import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Photo } from '@/components/core/Photo';
import { Touchable } from '@/components/core/Touchable';
import { UploadOverlay } from '@/components/media/UploadOverlay';
import { useMediaPicker } from '@/components/media/useMediaPicker';
import type { ProfileValues } from './profile-form';

interface AvatarFieldProps {
  control: Control<ProfileValues>;
  /** The saved profile's `avatarUrl`. */
  savedUrl?: string | null;
  /** Whether `useSaveProfile` is running, which uploads the selected file. */
  isSaving: boolean;
}

/** Edits the `avatarFileUri` of the profile form. */
export function AvatarField({ control, savedUrl, isSaving }: AvatarFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value: fileUri, onChange } = useController({ control, name: 'avatarFileUri' }).field;
  const keptUrl = fileUri === undefined ? savedUrl : null;
  const hasAvatar = Boolean(fileUri ?? keptUrl);
  const label = t(hasAvatar ? 'mediaPicker.changeAvatar' : 'mediaPicker.addAvatar');
  const removeAction = {
    label: t('mediaPicker.removeAvatar'),
    icon: Trash,
    isDestructive: true,
    onPress: () => onChange(null),
  };
  const { openPicker, pickerElement } = useMediaPicker({
    title: label,
    cropShape: 'circle',
    maxPhotoCount: 1,
    extraActions: hasAvatar ? [removeAction] : [],
    onPick: (file) => onChange(file.uri),
  });

  return (
    <View className="self-center">
      <Touchable aria-label={label} disabled={isSaving} onPress={openPicker}>
        <View className="h-28 w-28 items-center justify-center overflow-hidden rounded-full bg-tint">
          <Icon icon={UserRound} color="primary" size={48} />
          {keptUrl && <Photo url={keptUrl} className="absolute inset-0" />}
          {fileUri && (
            <View className="absolute inset-0 bg-on-photo">
              <Image source={{ uri: fileUri }} style={StyleSheet.absoluteFill} />
              {isSaving && <UploadOverlay uploadKey={fileUri} />}
            </View>
          )}
        </View>
        <View className="absolute -bottom-1 -right-1 h-11 w-11 items-center justify-center rounded-full border-4 border-surface bg-primary">
          <Icon icon={Camera} color="onPrimary" size={18} />
        </View>
      </Touchable>
      {pickerElement}
    </View>
  );
}
