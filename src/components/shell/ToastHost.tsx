import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { type ColorName, SHADOWS } from '@/constants/theme';
import { SuccessToast } from './SuccessToast';

interface ToastCardProps {
  toast: ToastConfigParams<unknown>;
  icon: LucideIcon;
  color: ColorName;
}

function ToastCard({ toast, icon, color }: ToastCardProps): ReactNode {
  if (!toast.text1) return null;
  return (
    <View className="w-full px-3" aria-hidden={!toast.isVisible}>
      <Touchable
        role="alert"
        className="min-h-14 flex-row items-center gap-3 rounded-card border border-border bg-surface px-4 py-2.5 dark:bg-border"
        style={SHADOWS.floating}
        onPress={() => {
          toast.hide();
          toast.onPress();
        }}
      >
        <Icon icon={icon} color={color} />
        <View className="flex-1">
          <Text variant="smallStrong">{toast.text1}</Text>
          {Boolean(toast.text2) && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {toast.text2}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <SuccessToast toast={toast} />,
  error: (toast) => <ToastCard toast={toast} icon={CircleAlert} color="danger" />,
  banner: (toast) => <ToastCard toast={toast} icon={MessageCircleHeart} color="primary" />,
};

export function ToastHost(): ReactNode {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
