import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconNote } from '@/components/breeding/IconNote';
import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { ClutchDetail } from '@/types/api';
import { countAddableChicks } from './add-chicks-form';
import { ChickRow } from './ChickRow';

/** A screen's scrolling body: `header`, then the clutch's chicks. */
export function ChickList({ clutch, header }: { clutch: ClutchDetail; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const listHeader = (
    <View className="gap-3 px-5 pb-2 pt-1">
      {header}
      <View className="min-h-11 flex-row items-center gap-3">
        <Text variant="subheading" role="heading" className="flex-1">
          {t('chicks.title', { count: clutch.chicks.length })}
        </Text>
        {countAddableChicks(clutch) > 0 && (
          <Button
            label={t('chicks.add')}
            icon={Plus}
            variant="secondary"
            size="small"
            onPress={() => router.push(`/clutches/${clutch.id}/chicks/new`)}
          />
        )}
      </View>
      <IconNote icon={Lock} text={t('chicks.privacyNotice')} />
    </View>
  );
  return (
    <FlashList
      data={clutch.chicks}
      keyExtractor={(chick) => chick.id}
      renderItem={({ item }) => (
        <View className="px-5 py-1">
          <ChickRow clutchId={clutch.id} chick={item} />
        </View>
      )}
      ListHeaderComponent={listHeader}
      contentContainerStyle={{ paddingBottom: bottomInset + 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
