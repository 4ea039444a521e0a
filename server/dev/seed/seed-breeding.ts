import { getRelativeDate } from '../relative-date.js';
import type { ChickenIds, SeedClients } from './seed-flocks.js';

/** A line of three generations, with a name-only ancestor above it and a parent request from another user. */
export async function seedPedigrees(
  { lanna, songKhwae }: SeedClients,
  chickenIds: ChickenIds,
): Promise<void> {
  const getParentsPath = (name: string): string => `/chickens/${chickenIds.get(name)}/parents`;
  const ancestor = await lanna.createResource('/ancestors', { name: 'แม่คำปัน', sex: 'hen' });
  const founderId = chickenIds.get('ขุนดอย');
  const sireId = chickenIds.get('พายุ');

  await lanna.callApi('PUT', getParentsPath('พายุ'), { sireId: founderId, damId: chickenIds.get('คำแก้ว') });
  await lanna.callApi('PUT', getParentsPath('เอื้องผึ้ง'), { sireId: founderId, damId: ancestor.id });
  await lanna.callApi('PUT', getParentsPath('สายหมอก'), { sireId, damId: chickenIds.get('เอื้องผึ้ง') });
  await songKhwae.callApi('PUT', getParentsPath('ขุนศึก'), { sireId });
}

export async function seedRecords({ lanna }: SeedClients, chickenIds: ChickenIds): Promise<void> {
  const flockIds = ['พายุ', 'เอื้องผึ้ง', 'สายหมอก', 'ขมิ้น'].map((name) => chickenIds.get(name));
  for (const [type, dayOffset] of Object.entries({ newcastle: -80, deworming: -20 })) {
    const dates = { date: getRelativeDate(dayOffset), nextDueDate: getRelativeDate(dayOffset + 90) };
    await lanna.createResource('/health-records', { chickenIds: flockIds, type, ...dates });
  }

  const hatchedClutch = await lanna.createResource('/clutches', {
    sireId: chickenIds.get('พายุ'),
    damId: chickenIds.get('เอื้องผึ้ง'),
    setDate: getRelativeDate(-50),
    hatchDate: getRelativeDate(-29),
    eggCount: 12,
    fertileCount: 10,
    hatchedCount: 9,
  });
  const bandNumbers = Array.from({ length: 6 }, (_, index) => `LN-${101 + index}`);
  await lanna.createResource(`/clutches/${hatchedClutch.id}/chicks`, { bandNumbers });

  await lanna.createResource('/clutches', {
    sireId: chickenIds.get('ทองแท้'),
    damId: chickenIds.get('ขมิ้น'),
    setDate: getRelativeDate(-13),
    eggCount: 10,
  });
}
