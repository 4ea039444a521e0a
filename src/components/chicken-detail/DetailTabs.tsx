import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { HealthTab } from '@/components/health/HealthTab';
import { PedigreeTab } from '@/components/pedigree/PedigreeTab';
import type { Chicken } from '@/types/api';
import { AboutTab } from './AboutTab';

const TAB_PANELS = { about: AboutTab, pedigree: PedigreeTab, health: HealthTab };
const TAB_NAMES = ['about', 'pedigree', 'health'] as const;

export function DetailTabs({ chicken, initialTab }: { chicken: Chicken; initialTab?: string }): ReactNode {
  const { t } = useTranslation();
  const [selectedName, setSelectedName] = useState(TAB_NAMES.find((name) => name === initialTab) ?? 'about');
  const TabPanel = TAB_PANELS[selectedName];
  return (
    <>
      <View role="tablist" className="-mt-2 flex-row border-b border-border">
        {TAB_NAMES.map((name) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              className="min-h-11 flex-1 items-center justify-center"
              onPress={() => setSelectedName(name)}
            >
              <Text variant="bodyStrong" color={isSelected ? 'primary' : 'muted'} className="text-center">
                {t(`chickenDetail.tabs.${name}`)}
              </Text>
              {isSelected && (
                <View className="absolute inset-x-3 -bottom-px h-[3px] rounded-full bg-primary" />
              )}
            </Touchable>
          );
        })}
      </View>
      {/* The minimum height keeps the page from jumping when a shorter tab is selected. */}
      <View className="min-h-72">
        <TabPanel chicken={chicken} />
      </View>
    </>
  );
}
