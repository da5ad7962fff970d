import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';

/** The stored session is restored before the first screen renders, so there is no loading state. */
export function useSession() {
  const user = useAppSelector(selectUser);
  return { isSignedIn: user !== null, user };
}
