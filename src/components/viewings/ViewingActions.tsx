import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/core/Button';
import { useAnswerViewing } from '@/hooks/viewings/useAnswerViewing';
import type { ViewingState } from '@/hooks/viewings/useViewingState';
import type { ViewingAnswer } from '@/services/viewings-service';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { Viewing } from '@/types/api';
import { addToCalendar, openInMaps } from './external-apps';

interface ViewingActionsProps {
  viewing: Viewing;
  state: ViewingState;
  otherUserName: string;
}

export function ViewingActions({ viewing, state, otherUserName }: ViewingActionsProps): ReactNode {
  const { t } = useTranslation();
  const answerViewing = useAnswerViewing(viewing);

  async function sendAnswer(answer: ViewingAnswer): Promise<void> {
    if (answer === 'cancel') {
      const isConfirmed = await requestConfirmation({
        title: t('viewings.cancelTitle'),
        message: t('viewings.cancelMessage', { name: otherUserName }),
        confirmLabel: t('viewings.cancel'),
        cancelLabel: t('viewings.keep'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    answerViewing.mutate(answer);
  }

  async function proposeChange(): Promise<void> {
    if (state === 'accepted') {
      const isConfirmed = await requestConfirmation({
        title: t('viewings.changeTitle'),
        message: t('viewings.changeMessage', { name: otherUserName }),
        confirmLabel: t('viewings.proposeChange'),
        cancelLabel: t('viewings.keep'),
      });
      if (!isConfirmed) return;
    }
    router.push(`/chat/${viewing.matchId}/viewing?supersedesId=${viewing.id}`);
  }

  function buildAnswerButton(answer: ViewingAnswer, variant: ButtonProps['variant']): ButtonProps {
    const isLoading = answerViewing.isPending && answerViewing.variables === answer;
    return { label: t(`viewings.${answer}`), variant, isLoading, onPress: () => sendAnswer(answer) };
  }

  const changeButton = { label: t('viewings.proposeChange'), onPress: proposeChange };
  const mapsButton = {
    label: t('viewings.openInMaps'),
    icon: Navigation,
    onPress: () => openInMaps(viewing),
  };
  const calendarButton = {
    label: t('viewings.addToCalendar'),
    icon: CalendarPlus,
    onPress: () => addToCalendar(viewing, otherUserName),
  };
  const buttonRowsByState: Partial<Record<ViewingState, ButtonProps[][]>> = {
    awaitingMe: [
      [buildAnswerButton('accept', 'primary')],
      [buildAnswerButton('decline', 'secondary'), changeButton],
    ],
    awaitingOtherUser: [[changeButton, buildAnswerButton('cancel', 'neutral')]],
    accepted: [
      [calendarButton, mapsButton],
      [{ ...changeButton, variant: 'neutral' }, buildAnswerButton('cancel', 'neutral')],
    ],
    past: [[mapsButton]],
    expired: [[{ ...changeButton, label: t('viewings.proposeNewTime') }]],
  };

  return buttonRowsByState[state]?.map((buttons, rowIndex) => (
    <View key={rowIndex} className="flex-row flex-wrap gap-2">
      {buttons.map((button) => (
        <Button
          key={button.label}
          variant="secondary"
          size="small"
          isDisabled={answerViewing.isPending && !button.isLoading}
          className="max-w-full grow"
          {...button}
        />
      ))}
    </View>
  ));
}
