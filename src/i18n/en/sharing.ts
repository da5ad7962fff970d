export const sharing = {
  rugMessage: '%{name}, a hand-knotted rug from Kargha',
  listHeading: 'Rugs I like from Kargha',
  failed: 'We couldn’t open sharing. Try again.',
};
