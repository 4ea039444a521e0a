import type { EntityManager } from 'typeorm';
import { enqueueJob } from '../jobs/job-queue.js';
import { assertLinkIsValid, type ProposedLink } from './parent-link-rules.js';
import { ParentLink } from './parent-link.entity.js';
import { pushParentRequestJob } from './parent-requests.jobs.js';

/** Needs the lineage lock. Replaces the child's link in `role`; a link to the same parent keeps its status. */
export async function linkParent(
  manager: EntityManager,
  { child, role, parent }: ProposedLink,
): Promise<void> {
  const linkKey = { childId: child.id, role };
  if (await manager.existsBy(ParentLink, { ...linkKey, parentId: parent.id })) return;
  await assertLinkIsValid(manager, child.owner.id, { child, role, parent });

  const needsConfirmation = parent.owner.id !== child.owner.id;
  await manager.delete(ParentLink, linkKey);
  const link = await manager.save(ParentLink, {
    ...linkKey,
    childOwnerId: child.owner.id,
    parentId: parent.id,
    parentOwnerId: parent.owner.id,
    status: needsConfirmation ? 'pending' : 'confirmed',
  });
  if (needsConfirmation) await enqueueJob(manager, pushParentRequestJob, { linkId: link.id });
}
