import { useLocalSearchParams } from 'expo-router';
import Network from 'lucide-react-native/icons/network';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChickPrefill } from '@/hooks/clutches/useChickPrefill';
import { toChickenValues } from '@/utils/chicken-values';
import { ChickenEditor } from './ChickenEditor';
import { EditorFallback } from './EditorFallback';
import { EditorNotice } from './EditorNotice';

export function NewChickenScreen(): ReactNode {
  const { t } = useTranslation();
  const { chickId } = useLocalSearchParams<{ chickId?: string }>();
  const prefill = useChickPrefill(chickId);
  if (chickId && !prefill.data) return <EditorFallback title={t('editor.addTitle')} query={prefill} />;

  const parentNames = [prefill.data?.sire, prefill.data?.dam].flatMap((parent) =>
    parent && parent.kind !== 'unnamed' ? parent.name : [],
  );
  return (
    <ChickenEditor
      title={t('editor.addTitle')}
      chickId={chickId}
      initialValues={toChickenValues(prefill.data)}
      notice={
        parentNames.length > 0 && (
          <EditorNotice
            icon={Network}
            message={t('editor.chickParents', { names: parentNames.join(' × ') })}
          />
        )
      }
    />
  );
}
