import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/core/Touchable';

const MAX_SIDE = 230;
const MIN_SIDE = 110;

interface PhotoFrameProps {
  photo: { width: number; height: number };
  onPress?: () => void;
  children: ReactNode;
}

/** Has the photo's proportions before it loads, so the list does not shift. A panorama is cropped. */
export function PhotoFrame({ photo: { width, height }, onPress, children }: PhotoFrameProps): ReactNode {
  const { t } = useTranslation();
  const scale = MAX_SIDE / Math.max(width, height);
  return (
    <Touchable
      aria-label={t('chat.photo')}
      disabled={!onPress}
      onPress={onPress}
      className="overflow-hidden rounded-card bg-field"
      style={{ width: Math.max(width * scale, MIN_SIDE), height: Math.max(height * scale, MIN_SIDE) }}
    >
      {children}
    </Touchable>
  );
}
