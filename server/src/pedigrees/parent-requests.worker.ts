import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager } from 'typeorm';
import { Chicken } from '../chickens/chicken.entity.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { PushService } from '../notifications/push.service.js';
import { ParentLink } from './parent-link.entity.js';
import { pushParentRequestJob } from './parent-requests.jobs.js';
import { findParentRequest } from './parent-requests.queries.js';

const TEXTS = {
  th: {
    title: 'คำขอยืนยันสายเลือด',
    roleNames: { sire: 'พ่อพันธุ์', dam: 'แม่พันธุ์' },
    buildBody: (requesterName: string, parentName: string, roleName: string): string =>
      `${requesterName} ขอให้คุณยืนยันว่า ${parentName} เป็น${roleName}ของไก่ที่เลี้ยงไว้`,
  },
  en: {
    title: 'Pedigree request',
    roleNames: { sire: 'sire', dam: 'dam' },
    buildBody: (requesterName: string, parentName: string, roleName: string): string =>
      `${requesterName} asks you to confirm ${parentName} as the ${roleName} of their chicken`,
  },
};

@Injectable()
export class ParentRequestsWorker implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly jobRunner: JobRunner,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(pushParentRequestJob, ({ linkId }) => this.pushRequest(linkId));
  }

  private async pushRequest(linkId: string): Promise<void> {
    const link = await this.manager.findOneBy(ParentLink, { id: linkId, status: 'pending' });
    if (!link) return;
    const requester = (await findParentRequest(this.manager, link.parentOwnerId, linkId))?.requester;
    if (!requester) return;

    const parent = await this.manager.findOneByOrFail(Chicken, { id: link.parentId });
    await this.push.sendToUser(link.parentOwnerId, 'matches', (language) => {
      const { title, roleNames, buildBody } = TEXTS[language];
      const body = buildBody(requester.displayName, parent.name, roleNames[link.role]);
      return { title, body, path: '/parent-requests' };
    });
  }
}
