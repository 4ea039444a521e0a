import { Share } from 'react-native';

/** A URL belongs in `message`, because Android ignores the `url` option of `Share.share`. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
