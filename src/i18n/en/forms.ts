export const forms = {
  tooLong: 'Use at most %{max} characters',
  choose: 'Choose',
  search: 'Search',
  searchPlaceholder: 'Type a name',
  noOptions: 'Nothing matches “%{query}”',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you’ve entered here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};
