import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChickenGridSkeleton, ChickenTile } from '@/components/chicken/ChickenTile';
import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { PagedList } from '@/components/core/PagedList';
import { Text } from '@/components/core/Text';
import type { PagedQuery } from '@/hooks/query/usePagedQuery';
import type { ChickenPage, UserDetail } from '@/types/api';
import { UserHeader } from './UserHeader';

interface UserChickenGridProps {
  user: UserDetail;
  chickens: PagedQuery<ChickenPage>;
  isOwnPage: boolean;
}

/** The user's chickens, below a header that scrolls with them. */
export function UserChickenGrid({ user, chickens, isOwnPage }: UserChickenGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={chickens}
      numColumns={2}
      getKey={(chicken) => chicken.id}
      renderItem={(chicken) => <ChickenTile chicken={chicken} />}
      header={
        <>
          <UserHeader user={user} isOwnPage={isOwnPage} />
          {user.chickenCount > 0 && (
            <Text variant="subheading" role="heading" className="pb-0.5 pt-4">
              {t('catalog.chickenCount', { count: user.chickenCount })}
            </Text>
          )}
        </>
      }
      skeleton={<ChickenGridSkeleton />}
      empty={
        <View className="mt-2 items-center gap-2 rounded-card bg-field px-5 py-8">
          <Icon icon={Feather} color="muted" size={30} />
          <Text color="muted" className="text-center">
            {t('users.noChickens')}
          </Text>
          {isOwnPage && (
            <Button
              label={t('users.addChicken')}
              icon={Plus}
              size="small"
              onPress={() => router.push('/chicken/new')}
            />
          )}
        </View>
      }
    />
  );
}
