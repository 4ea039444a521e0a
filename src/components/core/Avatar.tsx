import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { UserSummary } from '@/types/api';
import { getInitial } from '@/utils/text';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';

interface AvatarProps {
  /** `null` for a deleted user. */
  user: Pick<UserSummary, 'displayName' | 'avatarUrl'> | null;
  size?: number;
}

export function Avatar({ user, size = 44 }: AvatarProps): ReactNode {
  const dimensions = { width: size, height: size };
  if (user?.avatarUrl) return <Photo url={user.avatarUrl} className="rounded-full" style={dimensions} />;
  return (
    <View aria-hidden className="items-center justify-center rounded-full bg-tint" style={dimensions}>
      {user ? (
        <Text
          // Alone, a loopless Thai letter of the heading font reads as a Latin one.
          variant="bodyStrong"
          color="primary"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {getInitial(user.displayName)}
        </Text>
      ) : (
        <Icon icon={UserRound} color="muted" size={size / 2} />
      )}
    </View>
  );
}
