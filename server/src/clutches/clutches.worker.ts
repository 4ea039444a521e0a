import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EntityManager, IsNull } from 'typeorm';
import { LIMITS } from '../common/limits.js';
import { buildReminderTimeExpression, getReminderTime } from '../common/record-dates.js';
import { JobRunner } from '../jobs/job-runner.service.js';
import { type PushContent, PushService } from '../notifications/push.service.js';
import { paginateReminders, type Reminder, type ReminderQuery } from '../notifications/reminder-source.js';
import { RemindersService } from '../notifications/reminders.service.js';
import type { NodeRow } from '../pedigrees/pedigrees.mappers.js';
import type { Language } from '../users/user.entity.js';
import { getExpectedHatchDate } from './clutch-rules.js';
import { Clutch } from './clutch.entity.js';
import { pushHatchReminderJob } from './clutches.jobs.js';
import { findClutchParents } from './clutches.queries.js';

const REMINDER_ID_PREFIX = 'clutch:';

const TEXTS = {
  th: {
    title: 'วันนี้ถึงกำหนดฟักออก',
    unnamedSire: 'พ่อพันธุ์',
    unnamedDam: 'แม่พันธุ์',
    formatEggCount: (count: number): string => `ไข่ ${count} ฟอง`,
  },
  en: {
    title: 'A clutch is due to hatch today',
    unnamedSire: 'Sire',
    unnamedDam: 'Dam',
    formatEggCount: (count: number): string => (count === 1 ? '1 egg' : `${count} eggs`),
  },
};

function buildReminderContent(
  clutch: Clutch,
  parents: Map<string, NodeRow>,
  language: Language,
): PushContent {
  const { title, unnamedSire, unnamedDam, formatEggCount } = TEXTS[language];
  const sireName = parents.get(clutch.sireId)?.name ?? unnamedSire;
  const damName = parents.get(clutch.damId)?.name ?? unnamedDam;
  const body = `${sireName} × ${damName} · ${formatEggCount(clutch.eggCount)}`;
  return { title, body, path: `/clutches/${clutch.id}` };
}

@Injectable()
export class ClutchesWorker implements OnModuleInit {
  constructor(
    private readonly manager: EntityManager,
    private readonly jobRunner: JobRunner,
    private readonly push: PushService,
    private readonly reminders: RemindersService,
  ) {}

  onModuleInit(): void {
    this.jobRunner.registerHandler(pushHatchReminderJob, ({ clutchId }) => this.pushReminder(clutchId));
    this.reminders.registerSource({
      channel: 'records',
      listReminders: (query) => this.listReminders(query),
    });
  }

  private async pushReminder(clutchId: string): Promise<void> {
    const clutch = await this.manager.findOneBy(Clutch, { id: clutchId, hatchedCount: IsNull() });
    if (!clutch) return;
    const parents = await findClutchParents(this.manager, clutch.ownerId, [clutch]);
    await this.push.sendToUser(clutch.ownerId, 'records', (language) =>
      buildReminderContent(clutch, parents, language),
    );
  }

  private async listReminders(query: ReminderQuery): Promise<Reminder[]> {
    const clutches = await paginateReminders(
      this.manager
        .createQueryBuilder(Clutch, 'clutch')
        .where({ ownerId: query.userId, hatchedCount: IsNull() }),
      [
        buildReminderTimeExpression(`clutch.set_date + ${LIMITS.incubationDays}`),
        `'${REMINDER_ID_PREFIX}' || clutch.id`,
      ],
      query,
    ).getMany();
    const parents = await findClutchParents(this.manager, query.userId, clutches);
    return clutches.map((clutch) => ({
      id: REMINDER_ID_PREFIX + clutch.id,
      remindAt: getReminderTime(getExpectedHatchDate(clutch.setDate)),
      ...buildReminderContent(clutch, parents, query.language),
    }));
  }
}
