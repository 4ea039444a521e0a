import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScrollContainer } from '@/components/core/ScrollContainer';
import { SkeletonForm } from '@/components/core/Skeleton';
import { useMatch } from '@/hooks/matches/useMatch';
import { useViewing } from '@/hooks/viewings/useViewing';
import { ViewingForm } from './ViewingForm';

export function ViewingProposalScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: matchId, supersedesId } = useLocalSearchParams<{ id: string; supersedesId?: string }>();
  const match = useMatch(matchId);
  const supersededViewing = useViewing(matchId, supersedesId);
  const title = t(supersedesId ? 'viewings.form.changeTitle' : 'viewings.form.title');
  const header = <ScreenHeader title={title} backButton="close" />;

  if (!match.data || (supersedesId && !supersededViewing.data)) {
    return (
      <Screen header={header} background="surface">
        <ScrollContainer className="pt-2">
          <QueryFallback query={match.data ? supersededViewing : match} skeleton={<SkeletonForm />} />
        </ScrollContainer>
      </Screen>
    );
  }
  return <ViewingForm header={header} match={match.data} supersededViewing={supersededViewing.data} />;
}
