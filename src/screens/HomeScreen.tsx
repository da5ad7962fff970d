import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EmptyShop } from '@/components/home/EmptyShop';
import { HomePage } from '@/components/home/HomePage';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { useHome } from '@/hooks/catalog/useHome';
import type { Home } from '@/services/api/generatedApi';

export function HomeScreen() {
  const homeQuery = useHome();

  function renderHome(home: Home) {
    if (home.hero) return <HomePage home={home} hero={home.hero} onRefresh={homeQuery.refetch} />;
    return homeQuery.isFetching ? <HomeSkeleton /> : <EmptyShop onRefresh={homeQuery.refetch} />;
  }

  return (
    <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
      {renderHome}
    </QueryBoundary>
  );
}
