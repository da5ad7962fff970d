import { QueryBoundary } from '@/components/common/QueryBoundary';
import { EmptyShop } from '@/components/home/EmptyShop';
import { HomePage } from '@/components/home/HomePage';
import { HomeSkeleton } from '@/components/home/HomeSkeleton';
import { useHome } from '@/hooks/catalog/useHome';

export function HomeScreen() {
  const homeQuery = useHome();
  return (
    <QueryBoundary query={homeQuery} skeleton={<HomeSkeleton />}>
      {(home) =>
        home.hero ? (
          <HomePage home={home} hero={home.hero} onRefresh={homeQuery.refetch} />
        ) : (
          <EmptyShop onRefresh={homeQuery.refetch} />
        )
      }
    </QueryBoundary>
  );
}
