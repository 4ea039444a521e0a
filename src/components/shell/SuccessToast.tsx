import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { SHADOWS } from '@/constants/theme';

/** Sits below the header and takes no touches, because the next tap after a save is usually Back or Add. */
export function SuccessToast({ toast }: { toast: ToastConfigParams<unknown> }): ReactNode {
  if (!toast.text1) return null;
  return (
    <View className="pointer-events-none max-w-full px-5 pt-12" aria-hidden={!toast.isVisible}>
      <View
        role="status"
        className="flex-row items-center gap-2 rounded-card bg-text px-4 py-2.5"
        style={SHADOWS.floating}
      >
        <Icon icon={CircleCheck} color="background" size={18} />
        <Text variant="smallStrong" color="background" className="shrink">
          {toast.text1}
        </Text>
      </View>
    </View>
  );
}
