import { buildRug } from '@/testing/catalogBuilders';

import { customerDataCleared } from '../sessionSlice';
import { MAX_RECENT_RUGS, rugViewed, viewedRugsSlice } from '../viewedRugsSlice';

const viewRug = (id: string) => rugViewed(buildRug({ id }));

function listRecentIds(actions: { type: string }[]): string[] {
  const state = actions.reduce(viewedRugsSlice.reducer, viewedRugsSlice.getInitialState());
  return state.recentRugs.map(({ id }) => id);
}

it('moves a rug that is viewed again to the front', () => {
  expect(listRecentIds(['1', '2', '1'].map(viewRug))).toEqual(['1', '2']);
});

it('keeps a limited number of rugs', () => {
  const actions = Array.from({ length: 20 }, (_, index) => viewRug(String(index)));

  expect(listRecentIds(actions)).toHaveLength(MAX_RECENT_RUGS);
});

it('drops a rug that turns out to be retired', () => {
  const retiredRug = buildRug({ id: '1', active: false });

  expect(listRecentIds([viewRug('1'), rugViewed(retiredRug)])).toEqual([]);
});

it('forgets the history when the customer signs out', () => {
  expect(listRecentIds([viewRug('1'), customerDataCleared()])).toEqual([]);
});
