import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { NodeLink } from '@/components/pedigree/NodeLink';
import { getNodeName } from '@/components/pedigree/pedigree-nodes';
import { useConfirmParentRequest, useDeleteParentRequest } from '@/hooks/pedigree/useParentRequests';
import { requestConfirmation } from '@/stores/confirmation-store';
import type { ParentRequest } from '@/types/api';
import { formatDate, getBangkokDate } from '@/utils/dates';
import { showToast } from '@/utils/toast';

export function ParentRequestCard({ request }: { request: ParentRequest }): ReactNode {
  const { t } = useTranslation();
  const { id, status, role, parent, child, requester, createdAt } = request;
  const confirmRequest = useConfirmParentRequest();
  const deleteRequest = useDeleteParentRequest();
  const childDetails =
    child.kind === 'chicken'
      ? t('parentRequests.childHatchedOn', { date: formatDate(child.hatchDate) })
      : t('parentRequests.child');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`parentRequests.${status}.deleteTitle`),
      message: t('parentRequests.deleteMessage', { name: getNodeName(parent) }),
      confirmLabel: t(`parentRequests.${status}.delete`),
      isDestructive: true,
    });
    if (isConfirmed) deleteRequest.mutate(id);
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-2.5">
        <Avatar user={requester} size={32} />
        <Text variant="smallStrong" numberOfLines={1} className="flex-1">
          {requester?.displayName ?? t('parentRequests.hiddenUser')}
        </Text>
        <Text variant="caption" color="muted">
          {formatDate(getBangkokDate(createdAt))}
        </Text>
      </View>
      {status === 'pending' && (
        <Text variant="subheading">
          {t(`parentRequests.question.${role}`, { name: getNodeName(parent), childName: getNodeName(child) })}
        </Text>
      )}
      <View>
        <NodeLink node={parent} details={t(`parentRequests.parent.${role}`)} />
        <View className="ml-[27px] h-3 w-0.5 bg-muted/40" />
        <NodeLink node={child} details={childDetails} />
      </View>
      <View className="flex-row gap-3">
        <Button
          label={t(`parentRequests.${status}.delete`)}
          variant="neutral"
          size="small"
          className="flex-1"
          isLoading={deleteRequest.isPending}
          isDisabled={confirmRequest.isPending}
          onPress={confirmDeletion}
        />
        {status === 'pending' && (
          <Button
            label={t('parentRequests.confirm')}
            icon={Check}
            size="small"
            className="flex-1"
            isLoading={confirmRequest.isPending}
            isDisabled={deleteRequest.isPending}
            onPress={() =>
              confirmRequest.mutate(id, {
                onSuccess: () => showToast('success', t('parentRequests.confirmedToast')),
              })
            }
          />
        )}
      </View>
    </Card>
  );
}
