import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { randomUUID } from 'node:crypto';

dayjs.extend(utc);

export const getBangkokNow = () => dayjs.utc().add(7, 'hour');

export const getTomorrowAt = (time) =>
  `${getBangkokNow().add(1, 'day').format('YYYY-MM-DD')}T${time}:00+07:00`;

export function proposeViewing(user, match, fields = {}) {
  return user.callApi('POST', `/matches/${match.id}/viewings`, {
    clientId: randomUUID(),
    startsAt: new Date(getTomorrowAt('10:00')).toISOString(),
    placeName: 'Wang Thong',
    ...fields,
  });
}
