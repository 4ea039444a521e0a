import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { ClutchList } from './ClutchList';
import { PairingList } from './PairingList';

const TABS = ['clutches', 'pairings'] as const;

export function ClutchesScreen(): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('clutches');
  const header = (
    <ScreenHeader title={t('clutches.title')}>
      <Button
        label={t('common.add')}
        icon={Plus}
        size="small"
        className="mr-3"
        onPress={() => router.push('/clutches/new')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <View className="px-5 pb-2">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`clutches.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'clutches' ? <ClutchList /> : <PairingList onShowClutches={() => setTab('clutches')} />}
    </Screen>
  );
}
