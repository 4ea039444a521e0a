import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { NEW_CHICKEN_DRAFT_KEY, useChickenDraftStore } from '@/stores/chicken-draft-store';

/** Renders only while the phone holds the draft of a new chicken. */
export function UnfinishedChickenCard({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const name = useChickenDraftStore((drafts) => drafts[NEW_CHICKEN_DRAFT_KEY]?.values.name.trim());
  if (name === undefined) return null;
  return (
    <Touchable
      onPress={onPress}
      className="min-h-control flex-row items-center gap-3 rounded-card bg-tint pl-4 pr-2"
    >
      <Icon icon={PencilLine} color="primary" size={20} />
      <Text variant="smallStrong" color="primary" numberOfLines={2} className="flex-1">
        {name ? t('myChickens.continueNamedDraft', { name }) : t('myChickens.continueDraft')}
      </Text>
      <Icon icon={ChevronRight} color="primary" />
    </Touchable>
  );
}
