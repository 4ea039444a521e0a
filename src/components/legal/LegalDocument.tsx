import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/core/Card';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { Text } from '@/components/core/Text';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { SupportRow } from '@/components/settings/SupportRow';
import { useAppConfig } from '@/hooks/useCatalog';

interface LegalDocumentProps {
  title: string;
  introduction: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function LegalDocument({ title, introduction, sections }: LegalDocumentProps): ReactNode {
  const appConfig = useAppConfig().data;
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollContainer className="gap-4 pt-1">
        <Text color="muted">{introduction}</Text>
        {sections.map((section) => (
          <Card key={section.title} className="gap-2 p-4">
            <Text variant="subheading" role="heading">
              {section.title}
            </Text>
            {section.paragraphs.map((paragraph) => (
              <View key={paragraph} className="flex-row gap-2.5">
                <View className="mt-2.5 h-1.5 w-1.5 rounded-full bg-primary" />
                <Text className="flex-1">{paragraph}</Text>
              </View>
            ))}
          </Card>
        ))}
        {appConfig && (
          <SettingsSection>
            <SupportRow email={appConfig.supportEmail} />
          </SettingsSection>
        )}
      </ScrollContainer>
    </Screen>
  );
}
