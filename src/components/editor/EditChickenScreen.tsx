import { Redirect, useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserId } from '@/hooks/account/useAccount';
import { useFreshChicken } from '@/hooks/chickens/useFreshChicken';
import { toChickenValues } from '@/utils/chicken-values';
import { ChickenEditor } from './ChickenEditor';
import { EditorFallback } from './EditorFallback';
import { EditorNotice } from './EditorNotice';

export function EditChickenScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const userId = useUserId();
  const { query, chicken } = useFreshChicken(id);
  if (!chicken) return <EditorFallback title={t('editor.editTitle')} query={query} />;
  if (chicken.owner.id !== userId) return <Redirect href={`/chicken/${id}`} />;

  return (
    <ChickenEditor
      title={t('editor.editTitle')}
      chicken={chicken}
      initialValues={toChickenValues(chicken)}
      notice={
        chicken.status === 'hidden' && <EditorNotice icon={ShieldAlert} message={t('editor.underReview')} />
      }
    />
  );
}
