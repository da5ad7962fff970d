import { FAKE_PHOTO } from '@/testing/fakes/photos';

import { uploads } from '../uploads';

it('appends a file part with the name and type that Android requires', async () => {
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append').mockImplementation();

  await uploads.appendPhoto(formData, 'photos', FAKE_PHOTO);

  expect(append).toHaveBeenCalledWith('photos', {
    uri: FAKE_PHOTO.uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
