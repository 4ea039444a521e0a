import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { PagedList } from '@/components/core/PagedList';
import { SkeletonList } from '@/components/core/Skeleton';
import { UserRow } from '@/components/users/UserRow';
import { useUserSearch } from '@/hooks/search/useSearch';
import { ResultsContainer } from './ResultsContainer';

export function UserResults({ query, onClearQuery }: { query: string; onClearQuery: () => void }): ReactNode {
  const { t } = useTranslation();
  const results = useUserSearch(query);
  return (
    <ResultsContainer results={results} searchKey={query}>
      <PagedList
        query={results}
        getKey={(user) => user.id}
        renderItem={(user) => (
          <Card>
            <UserRow user={user} chickenCount={user.chickenCount} className="p-3" />
          </Card>
        )}
        skeleton={<SkeletonList thumbnailClassName="h-12 w-12 rounded-full" rowCount={5} />}
        empty={
          <EmptyState
            mascot="bantam"
            title={t('search.noUsersTitle')}
            message={t('search.noUsersMessage')}
            action={{ label: t('search.clear'), onPress: onClearQuery }}
          />
        }
      />
    </ResultsContainer>
  );
}
