import { addSentPhoto, useSentPhotosStore } from '@/stores/sent-photos-store';
import { device } from '../support/environment';

const buildPhoto = (index) => ({ clientId: `client-${index}`, fileName: `${index}.jpg` });

beforeEach(() => useSentPhotosStore.setState({ photos: [] }));

it('deletes the oldest file when the 31st photo is sent', () => {
  for (let index = 1; index <= 31; index += 1) addSentPhoto(buildPhoto(index));

  expect(device.files.deleteStoredFile.mock.calls).toEqual([['1.jpg']]);
});

it('lists a resent photo once', () => {
  addSentPhoto(buildPhoto(1));
  addSentPhoto(buildPhoto(1));

  expect(useSentPhotosStore.getState().photos).toEqual([buildPhoto(1)]);
});
