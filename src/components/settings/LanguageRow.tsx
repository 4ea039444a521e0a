import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '@/components/core/OptionRow';
import { Sheet } from '@/components/core/Sheet';
import { useUpdateSettings } from '@/hooks/account/useSettings';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Language } from '@/types/api';
import { SettingsRow } from './SettingsRow';

const LANGUAGES: Language[] = ['th', 'en'];

export function LanguageRow({ selectedLanguage }: { selectedLanguage: Language }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SettingsRow
        icon={Languages}
        color="violet"
        label={t('settings.language')}
        value={t('settings.languageName', { lng: selectedLanguage })}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('settings.language')}>
        <View role="radiogroup">
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              label={t('settings.languageName', { lng: language })}
              isSelected={language === selectedLanguage}
              onPress={() => {
                sheet.close();
                updateSettings.mutate({ language });
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
