import { formatMapPin, parseMapPin } from '@/utils/map-pin';

const SHORT_LINK = 'https://maps.app.goo.gl/AbC123xyz';

it.each([
  '18.7883, 98.9853',
  '18.7883,98.9853',
  ' 18.7883 98.9853\n',
  '(18.7883, 98.9853)',
  '๑๘.๗๘๘๓, ๙๘.๙๘๕๓',
  '18,7883, 98,9853',
  '18.78830° N, 98.98530° E',
  '18.78830° น, 98.98530° ตอ',
  'N18.7883 E98.9853',
  'N 18.7883, E 98.9853',
  'ฟาร์มลุงคำ หมู่ 5 18.7883, 98.9853',
  'พิกัด18.7883,98.9853ครับ',
  '18.7883, 98.9853 west gate',
  'geo:18.7883,98.9853?z=17',
  'https://www.google.com/maps/@18.7883,98.9853,15z',
  'https://www.google.co.th/maps/place/วัดเจดีย์หลวง/@18.7,98.9,17z/data=!4m6!8m2!3d18.7883!4d98.9853!16s',
  'https://www.google.com/maps/search/?api=1&query=18.7883%2C98.9853',
  'https://www.google.com/maps/search/18.7883,+98.9853?entry=tts',
  'https://maps.google.com/?q=18.7883,98.9853',
  'https://maps.apple.com/?ll=18.7883,98.9853&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=18.7883,98.9853&name=100%',
  'https://www.openstreetmap.org/?mlat=18.7883&mlon=98.9853#map=15/18.7/98.9',
  'วัดเจดีย์หลวง\nhttps://maps.google.com/?q=18.7883,98.9853',
])('reads the coordinates in %j', (text) => {
  expect(parseMapPin(text)).toEqual({ lat: 18.7883, lng: 98.9853 });
});

it.each([
  `18°47'17.9"N 98°59'07.1"E`,
  '18°47’17.9”N 98°59’07.1”E',
  '18° 47′ 17.9″ N, 98° 59′ 7.1″ E',
  `๑๘°๔๗'๑๗.๙"N ๙๘°๕๙'๐๗.๑"E`,
  `https://www.google.com/maps/place/18%C2%B047'17.9%22N+98%C2%B059'07.1%22E/@18.7,98.9,17z`,
])('reads the degrees, minutes and seconds in %j', (text) => {
  expect(parseMapPin(text)).toEqual({ lat: 18.788306, lng: 98.985306 });
});

it.each(['-33.5, -70.25', `33°30'S 70°15'W`])('reads %j as south and west', (text) => {
  expect(parseMapPin(text)).toEqual({ lat: -33.5, lng: -70.25 });
});

it.each([
  SHORT_LINK,
  `สองแควฟาร์ม\n${SHORT_LINK}`,
  `สองแควฟาร์ม${SHORT_LINK}ครับ`,
  `Song Khwae Farm · 12/3 Moo 5, Wang Thong (${SHORT_LINK}).`,
  'maps.app.goo.gl/AbC123xyz',
  'http://Maps.App.Goo.Gl/AbC123xyz',
])('reads the short link in %j', (text) => {
  expect(parseMapPin(text)).toEqual({ mapUrl: SHORT_LINK });
});

it.each([
  `${SHORT_LINK}?g_st=il`,
  'https://goo.gl/maps/AbC123',
  'https://maps.apple/p/AbC.123',
  'https://www.google.com/maps/dir/Nan/Phrae/@18.4,100.4,9z',
])('keeps the link %j', (mapUrl) => {
  expect(parseMapPin(mapUrl)).toEqual({ mapUrl });
});

it.each([
  '',
  'หลังวัด หมู่ 5, 12',
  '18.7883',
  '98.9853, 18.7883',
  '18.7883, 198.9853',
  `18°77'17.9"N 98°59'07.1"E`,
  `18°47'17.9"N 98°79'07.1"E`,
  'https://example.com/maps/AbC123',
  'https://goo.gl/AbC123',
  'https://maps.app.goo.gl.example.com/AbC123',
  'https://www.google.com/search?q=farm',
])('rejects %j', (text) => {
  expect(parseMapPin(text)).toBeUndefined();
});

it.each([{ lat: 18, lng: 99 }, { mapUrl: SHORT_LINK }])('reads back the formatted pin %j', (pin) => {
  expect(parseMapPin(formatMapPin({ lat: null, lng: null, mapUrl: null, ...pin }))).toEqual(pin);
});
