import { Platform, Share } from 'react-native';

import { sharing } from '../sharing';

const SHARE_URL = 'https://kargha.test/products/amer';

function spyOnShareSheet() {
  return jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
}

it('passes the link once, in the field that the platform delivers', async () => {
  const share = spyOnShareSheet();

  await sharing.shareText({ message: 'Amer', url: SHARE_URL });

  expect(share).toHaveBeenLastCalledWith(
    Platform.select({
      ios: { message: 'Amer', url: SHARE_URL },
      android: { message: `Amer\n${SHARE_URL}` },
    }),
  );
});

it('leaves a message without a link unchanged', async () => {
  const share = spyOnShareSheet();

  await sharing.shareText({ message: 'Two rugs' });

  expect(share).toHaveBeenLastCalledWith({ message: 'Two rugs' });
});
