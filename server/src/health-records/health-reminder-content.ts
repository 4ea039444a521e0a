import type { PushContent } from '../notifications/push.service.js';
import type { Language } from '../users/user.entity.js';
import type { HealthRecordType } from './health-record.entity.js';
import type { DueGroupRow } from './health-records.queries.js';

const TITLES: Record<HealthRecordType, Record<Language, string>> = {
  newcastle: { th: 'วันนี้ถึงกำหนดทำวัคซีนนิวคาสเซิล', en: 'Newcastle vaccine is due today' },
  infectious_bronchitis: {
    th: 'วันนี้ถึงกำหนดทำวัคซีนหลอดลมอักเสบติดต่อ',
    en: 'Infectious bronchitis vaccine is due today',
  },
  newcastle_and_bronchitis: {
    th: 'วันนี้ถึงกำหนดทำวัคซีนรวมนิวคาสเซิลและหลอดลมอักเสบติดต่อ',
    en: 'Newcastle and bronchitis vaccine is due today',
  },
  gumboro: { th: 'วันนี้ถึงกำหนดทำวัคซีนกัมโบโร', en: 'Gumboro vaccine is due today' },
  fowl_pox: { th: 'วันนี้ถึงกำหนดทำวัคซีนฝีดาษไก่', en: 'Fowl pox vaccine is due today' },
  fowl_cholera: { th: 'วันนี้ถึงกำหนดทำวัคซีนอหิวาต์เป็ด-ไก่', en: 'Fowl cholera vaccine is due today' },
  deworming: { th: 'วันนี้ถึงกำหนดถ่ายพยาธิ', en: 'Deworming is due today' },
  other: { th: 'วันนี้ถึงกำหนดตามบันทึกสุขภาพ', en: 'A treatment is due today' },
};

const CHICKEN_LIST_FORMATTERS: Record<Language, (firstName: string, otherCount: number) => string> = {
  th: (firstName, otherCount) => `${firstName} และอีก ${otherCount} ตัว`,
  en: (firstName, otherCount) => `${firstName} and ${otherCount} more`,
};

export function buildHealthReminderContent(
  { type, chickenCount, firstChickenId, firstChickenName }: DueGroupRow,
  language: Language,
): PushContent {
  const formatChickenList = CHICKEN_LIST_FORMATTERS[language];
  return {
    title: TITLES[type][language],
    body: chickenCount === 1 ? firstChickenName : formatChickenList(firstChickenName, chickenCount - 1),
    path: `/chicken/${firstChickenId}?tab=health`,
  };
}
