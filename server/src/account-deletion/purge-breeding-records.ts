import { Any, type EntityManager, Not } from 'typeorm';
import { Clutch } from '../clutches/clutch.entity.js';
import { HealthRecord } from '../health-records/health-record.entity.js';
import { cancelHealthReminders } from '../health-records/health-records.jobs.js';
import { Ancestor } from '../pedigrees/ancestor.entity.js';
import { ParentLink } from '../pedigrees/parent-link.entity.js';
import { findAncestryLinks } from '../pedigrees/parent-links.queries.js';

/** Keeps the links in the ancestry of other users' chickens, whose inbreeding coefficients depend on them. */
async function purgeParentLinks(manager: EntityManager, ownerId: string): Promise<void> {
  const linksFromOtherUsers = { parentOwnerId: ownerId, childOwnerId: Not(ownerId) };
  await manager.delete(ParentLink, { ...linksFromOtherUsers, status: 'pending' });
  await manager.delete(ParentLink, { childOwnerId: ownerId, status: 'pending' });

  const sharedParentIds = (await manager.findBy(ParentLink, linksFromOtherUsers)).map(
    (link) => link.parentId,
  );
  const ancestryLinks = await findAncestryLinks(manager, null, sharedParentIds);
  const retainedChildIds = ancestryLinks.map((link) => link.childId);
  await manager.delete(ParentLink, { childOwnerId: ownerId, childId: Not(Any(retainedChildIds)) });
}

export async function purgeBreedingRecords(manager: EntityManager, ownerId: string): Promise<void> {
  await purgeParentLinks(manager, ownerId);
  await manager.delete(Ancestor, { ownerId });
  await manager.delete(HealthRecord, { ownerId });
  await cancelHealthReminders(manager, ownerId);
  await manager.delete(Clutch, { ownerId });
}
