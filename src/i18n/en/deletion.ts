export const deletion = {
  action: 'Request Data Deletion',
  title: 'Data deletion',
  heading: 'Delete your account',
  message:
    'We’ll sign you out everywhere now and delete your data after %{days} days. Sign in before then if you change your mind.',
  removedTitle: 'What we delete',
  removedMessage: 'Your profile, addresses, cart and wishlist, and your reviews with their photos.',
  keptTitle: 'What we keep',
  keptMessage: 'Order totals for our tax records, without your name or address.',
  undeliveredOrders: {
    one: 'You have an order that hasn’t arrived. It will still ship to its address, but you won’t be able to follow it in the app.',
    other:
      'You have %{count} orders that haven’t arrived. They will still ship to their addresses, but you won’t be able to follow them in the app.',
  },
  confirmTitle: 'Delete your account?',
  confirmMessage: 'After %{days} days this can’t be undone.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
  scheduledTitle: 'Deletion is scheduled',
  scheduledMessage:
    'Your data will be deleted on %{date}. We’ve emailed you a confirmation. To keep your account, sign in before then.',
  pendingTitle: 'Keep your account?',
  pendingMessage: 'You asked us to delete your account. That will happen on %{date}.',
  continue: 'Sign out and let it be deleted',
  cancelled: 'Your account is staying. Welcome back.',
};
