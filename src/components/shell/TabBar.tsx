import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/core/CountBadge';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { SHADOWS } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/matches/useUnreadCount';
import { TAB_BAR_HEIGHT, useTabBarMargin } from '@/hooks/useBottomInset';
import { TabBarPhoto } from './TabBarPhoto';

const TABS = [
  { routeName: 'index', labelKey: 'discover', icon: Compass },
  { routeName: 'matches', labelKey: 'matches', icon: MessageCircleHeart },
  { routeName: 'my-chickens', labelKey: 'myChickens', icon: null },
  { routeName: 'favorites', labelKey: 'favorites', icon: Star },
  { routeName: 'profile', labelKey: 'profile', icon: UserRound },
] as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const bottom = useTabBarMargin();
  const unreadCount = useUnreadCount();

  return (
    <View
      role="tablist"
      pointerEvents="box-none"
      className="absolute inset-x-3 flex-row items-end px-1"
      style={{ bottom, height: TAB_BAR_HEIGHT }}
    >
      <View
        className="absolute inset-x-0 bottom-0 h-16 rounded-3xl border border-surface bg-surface dark:border-border"
        style={SHADOWS.floating}
      />
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'muted';
        const label = t(`common.tabs.${labelKey}`);
        const badgeCount = routeName === 'matches' ? unreadCount : 0;
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              badgeCount > 0 ? `${label}, ${t('common.unreadCount', { count: badgeCount })}` : label
            }
            onPress={() => navigation.navigate(routeName)}
            className={icon ? 'h-16 flex-1 items-center justify-end pb-1.5' : 'w-20 items-center pb-1.5'}
          >
            {icon ? <Icon icon={icon} color={color} size={24} /> : <TabBarPhoto />}
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              className="pt-1"
            >
              {label}
            </Text>
            <CountBadge count={badgeCount} className="absolute left-1/2 top-1 ml-1" />
          </Touchable>
        );
      })}
    </View>
  );
}
