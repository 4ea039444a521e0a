import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/core/IconButton';
import { QueryFallback } from '@/components/core/QueryFallback';
import { Sheet } from '@/components/core/Sheet';
import { SkeletonList } from '@/components/core/Skeleton';
import { useUserId } from '@/hooks/account/useAccount';
import { useShareLink } from '@/hooks/share/useShareLink';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Chicken } from '@/types/api';
import { ShareLinkActions } from './ShareLinkActions';
import { ShareLinkConsent } from './ShareLinkConsent';
import { ShareLinkPreview } from './ShareLinkPreview';

/** The owner manages the public link here. Other users get the button only while the link is on. */
export function ShareButton({ chicken }: { chicken: Chicken }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const shareLink = useShareLink(chicken.id);
  const isOwner = useUserId() === chicken.owner.id;
  const url = shareLink.data?.url;
  const canEnable = isOwner && chicken.status === 'active';
  if (!canEnable && !url) return null;

  return (
    <>
      <IconButton icon={Share2} label={t('share.share')} variant="surface" onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('share.title')}>
        {url === undefined ? (
          <QueryFallback
            query={shareLink}
            skeleton={<SkeletonList thumbnailClassName="h-24 w-20 rounded-field" rowCount={1} />}
          />
        ) : (
          <>
            <ShareLinkPreview chicken={chicken} isEnabled={url !== null} />
            {url === null ? (
              <ShareLinkConsent chickenId={chicken.id} />
            ) : (
              <ShareLinkActions chicken={chicken} url={url} canRevoke={isOwner} />
            )}
          </>
        )}
      </Sheet>
    </>
  );
}
