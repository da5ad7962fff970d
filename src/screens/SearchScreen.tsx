import { RugGridSkeleton } from '@/components/catalog/RugGridSkeleton';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { NoResults } from '@/components/search/NoResults';
import { ResultGrid } from '@/components/search/ResultGrid';
import { SearchControls } from '@/components/search/SearchControls';
import { SearchLayout } from '@/components/search/SearchLayout';
import { useSearch } from '@/hooks/search/useSearch';
import type { TabScreenProps } from '@/navigation/types';

export function SearchScreen(props: TabScreenProps<'Search'>) {
  const { search, setRequest, resultsQuery } = useSearch(props);
  const { request } = search;

  return (
    <SearchLayout query={request.query} onSubmit={(query) => setRequest({ ...request, query })}>
      <SearchControls
        search={search}
        facets={resultsQuery.data?.facets}
        totalCount={resultsQuery.currentData?.totalCount}
        onChange={setRequest}
      />
      <QueryBoundary query={resultsQuery} skeleton={<RugGridSkeleton />}>
        {(results) =>
          results.totalCount > 0 ? (
            // The key starts each request at its first page and at the top.
            <ResultGrid key={JSON.stringify(request)} request={request} results={results} />
          ) : (
            <NoResults
              request={request}
              nearbyCategories={results.nearbyCategories}
              onChange={setRequest}
            />
          )
        }
      </QueryBoundary>
    </SearchLayout>
  );
}
