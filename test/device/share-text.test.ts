import { Share } from 'react-native';
import { shareText } from '@/device/phone/share-text';

const MESSAGE = 'See Khamin https://example.com/share/token';

it('passes the text to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText(MESSAGE);

  expect(share).toHaveBeenCalledWith({ message: MESSAGE });
});

it('resolves when the user cancels the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await expect(shareText(MESSAGE)).resolves.toBeUndefined();
});
