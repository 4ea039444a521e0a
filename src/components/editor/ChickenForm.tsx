import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/core/FormScreen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { useMediaPicker } from '@/components/media/useMediaPicker';
import { LIMITS } from '@/constants/limits';
import { useChickenDraft } from '@/hooks/chickens/useChickenDraft';
import { countItems } from '@/services/upload-item';
import { NEW_CHICKEN_DRAFT_KEY } from '@/stores/chicken-draft-store';
import type { ChickenValues } from '@/utils/chicken-values';
import { BreederFields } from './BreederFields';
import { DeleteChickenButton } from './DeleteChickenButton';
import { EditorFooter } from './EditorFooter';
import { EditorNotice } from './EditorNotice';
import { MainFields } from './MainFields';
import { MediaField } from './MediaField';
import { type EditorTarget, useEditorActions } from './useEditorActions';
import { VisibilityFields } from './VisibilityFields';

export interface ChickenFormProps extends EditorTarget {
  title: string;
  initialValues: ChickenValues;
  notice: ReactNode;
}

export function ChickenForm({ title, initialValues, notice, ...target }: ChickenFormProps): ReactNode {
  const { t } = useTranslation();
  const { chicken, chickId } = target;
  const draft = useChickenDraft(
    chicken?.id ?? chickId ?? NEW_CHICKEN_DRAFT_KEY,
    initialValues,
    chicken?.media,
  );
  const { form, items, uploadQueue } = draft;
  const actions = useEditorActions(draft, target);
  const picker = useMediaPicker({
    title: t('editor.addMedia'),
    cropShape: 'portrait',
    maxPhotoCount: LIMITS.photosPerChicken - countItems(items, 'photo'),
    maxVideoCount: LIMITS.videosPerChicken - countItems(items, 'video'),
    onPick: (file) => uploadQueue.addFile(file),
  });

  return (
    <FormScreen
      header={<ScreenHeader title={title} backButton="close" />}
      offlineMessage={t('editor.offline')}
      footer={
        <EditorFooter
          items={items}
          isPreparing={picker.isPreparing}
          canAddAnother={!chicken && !chickId}
          runningSaveMode={actions.runningSaveMode}
          onSave={actions.saveForm}
        />
      }
    >
      {notice}
      {draft.isRestored && (
        <EditorNotice
          icon={PencilLine}
          message={t('editor.restored')}
          action={{ label: t('editor.startOver'), onPress: actions.confirmRestart }}
        />
      )}
      <MediaField
        items={items}
        uploadQueue={uploadQueue}
        picker={picker}
        isSaving={actions.runningSaveMode !== undefined}
      />
      <MainFields control={form.control} />
      <VisibilityFields control={form.control} />
      <BreederFields control={form.control} />
      {chicken && <DeleteChickenButton chicken={chicken} onDeleted={actions.closeAfterDeletion} />}
    </FormScreen>
  );
}
