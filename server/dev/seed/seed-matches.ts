import { getRelativeDate } from '../relative-date.js';
import { fromBangkokWallClock } from '../../src/common/bangkok-time.js';
import type { SwipeResultDto } from '../../src/swipes/swipes.schemas.js';
import type { SeedClient } from './seed-client.js';
import type { ChickenIds, SeedClients } from './seed-flocks.js';

/** Gives the test logins waiting likes, favorites, matches, conversations, a viewing and a share link. */
export async function seedMatches(clients: SeedClients, chickenIds: ChickenIds): Promise<void> {
  const { lanna, songKhwae, nok, rimKhong, banKaiDam, rimPing, korat, chan } = clients;

  function likeChicken(client: SeedClient, name: string): Promise<SwipeResultDto> {
    return client.createResource('/swipes', { chickenId: chickenIds.get(name), action: 'like' });
  }

  async function matchWithLanna(client: SeedClient, ownChickenName: string): Promise<string> {
    await likeChicken(client, 'ขมิ้น');
    const { match } = await likeChicken(lanna, ownChickenName);
    if (!match) throw new Error(`Seeding failed: the like of ${ownChickenName} created no match`);
    return match.id;
  }

  for (const client of [nok, korat, chan]) {
    await likeChicken(client, 'พายุ');
    await likeChicken(client, 'ทองแท้');
  }
  for (const name of ['ปุยฝ้าย', 'ยักษ์', 'ปอมปอม', 'นิล']) {
    await lanna.callApi('PUT', `/favorites/${chickenIds.get(name)}`);
  }
  await lanna.callApi('PUT', `/chickens/${chickenIds.get('พายุ')}/share-link`);

  await matchWithLanna(banKaiDam, 'นิล');
  await matchWithLanna(rimPing, 'ปอมปอม');

  const shortChatId = await matchWithLanna(rimKhong, 'บั้งไฟ');
  await rimKhong.sendText(shortChatId, 'ชุดที่แล้วฟักออกกี่ตัวครับ');
  await lanna.sendText(shortChatId, 'ฟักออกแล้ว 9 ตัวค่ะ');

  const matchId = await matchWithLanna(songKhwae, 'ทองแท้');
  await songKhwae.sendText(matchId, 'สวัสดีครับ ขมิ้นสีสวยมาก ไข่ดกไหมครับ');
  await lanna.sendText(matchId, 'ชุดละ 12 ฟองค่ะ กกไข่เก่งด้วย');
  await lanna.sendText(matchId, 'อยากไปดูทองแท้ตัวจริง สะดวกไหมคะ');
  const viewing = await lanna.createResource(`/matches/${matchId}/viewings`, {
    startsAt: fromBangkokWallClock(getRelativeDate(3), '10:00'),
    placeName: 'สองแควฟาร์ม อ.วังทอง',
    lat: 16.8246,
    lng: 100.4283,
  });
  await songKhwae.callApi('POST', `/viewings/${viewing.id}/accept`);
  await songKhwae.sendText(matchId, 'ได้เลยครับ ประตูสีฟ้าถัดจากวัด แล้วเจอกันครับ');
}
