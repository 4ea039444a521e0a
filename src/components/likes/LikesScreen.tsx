import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { ReceivedLikeList } from './ReceivedLikeList';
import { SentLikeGrid } from './SentLikeGrid';

const TABS = ['received', 'sent'] as const;

export function LikesScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>('received');
  return (
    <Screen header={<ScreenHeader title={t('likes.title')} />}>
      <View className="px-5 pb-2">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`likes.tabs.${value}`) }))}
          value={selectedTab}
          onChange={setSelectedTab}
        />
      </View>
      {selectedTab === 'received' ? <ReceivedLikeList /> : <SentLikeGrid />}
    </Screen>
  );
}
