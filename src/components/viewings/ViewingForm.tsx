import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/core/Button';
import { FormScreen } from '@/components/core/FormScreen';
import { Text } from '@/components/core/Text';
import { MatchAvatar } from '@/components/matches/MatchAvatar';
import { useCatalog } from '@/hooks/useCatalog';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useProposeViewing } from '@/hooks/viewings/useProposeViewing';
import { ApiError } from '@/services/api-error';
import type { Match, Viewing } from '@/types/api';
import { getErrorMessage } from '@/utils/error-message';
import { showSubmitError } from '@/utils/form-errors';
import { showToast } from '@/utils/toast';
import { buildViewingSchema, getInitialValues, toProposal } from './viewing-form';
import { ViewingFields } from './ViewingFields';

interface ViewingFormProps {
  header: ReactNode;
  match: Match;
  supersededViewing: Viewing | undefined;
}

export function ViewingForm({ header, match, supersededViewing }: ViewingFormProps): ReactNode {
  const { t } = useTranslation();
  const { getProvinceName } = useCatalog();
  const [defaultValues] = useState(() => getInitialValues(supersededViewing));
  const form = useForm({ resolver: zodResolver(buildViewingSchema()), mode: 'onTouched', defaultValues });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const proposeViewing = useProposeViewing(match.id);
  // If the other user ends the viewing while this form is open, the entered values become a new proposal.
  const canSupersede = supersededViewing?.status === 'proposed' || supersededViewing?.status === 'accepted';
  const supersedesId = canSupersede ? supersededViewing.id : undefined;

  function returnToChat(): void {
    leaveScreen(() => router.dismissTo(`/chat/${match.id}`));
  }

  function showProposalError(error: Error): void {
    showSubmitError(form, error);
    if (error instanceof ApiError && error.fieldNames.includes('startsAt')) {
      form.setError('time', { message: getErrorMessage(error) });
    }
  }

  const submitForm = form.handleSubmit(
    (values) =>
      proposeViewing.mutate(
        { ...toProposal(values), supersedesId },
        { onSuccess: returnToChat, onError: showProposalError },
      ),
    // The time field takes no focus, so its error may be scrolled out of view.
    ({ time }) => time?.message && showToast('error', time.message),
  );

  return (
    <FormScreen
      header={header}
      offlineMessage={t('viewings.form.offline')}
      footer={
        <Button label={t('viewings.form.send')} isLoading={proposeViewing.isPending} onPress={submitForm} />
      }
    >
      {match.otherUser && (
        <View className="flex-row items-center gap-3 rounded-card bg-tint p-3">
          <MatchAvatar match={match} />
          <View className="flex-1">
            <Text variant="subheading">{match.otherUser.displayName}</Text>
            <Text variant="small" color="muted">
              {getProvinceName(match.otherUser.province)}
            </Text>
          </View>
        </View>
      )}
      <ViewingFields control={form.control} />
    </FormScreen>
  );
}
