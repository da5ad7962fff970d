import { api } from './generatedApi';

export const accountApi = api.enhanceEndpoints({
  endpoints: {
    updateAccount: {
      // A switch moves at once, and moves back if the request fails.
      onQueryStarted({ accountUpdate }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData('getAccount', undefined, (account) => {
            Object.assign(account, accountUpdate);
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
  },
});
