import { createRooster } from './api';

const getImageNames = (plumage) => [1, 2, 3].map((number) => `${plumage}-${number}`);

/** A rooster with realistic Thai text in every field. */
export function createShowcaseRooster(owner, fields = {}) {
  return createRooster(owner, {
    name: 'ทองแท้',
    color: 'เหลืองทอง',
    weightKg: 3.2,
    description: 'เชื่อง จับง่าย สร้อยคอสีทองสม่ำเสมอ หางขาวยาวสวย เป็นรุ่นที่สามจากสายของฟาร์มเราเอง',
    bandNumber: 'SK-6804',
    bloodline: 'สายพระนเรศวร',
    isOpenForBreeding: true,
    imageNames: getImageNames('lueang-hang-khao-rooster'),
    ...fields,
  });
}

export function createLongTextRooster(owner) {
  return createShowcaseRooster(owner, {
    name: 'เจ้าพระยาทองแท้แห่งลุ่มน้ำน่าน',
    breed: 'other',
    breedOther: 'ประดู่หางดำเชียงใหม่ผสมพม่าง่อนสายเก่า',
    color: 'ประดู่เมล็ดมะขามสร้อยแดงเข้มหางดำเหลือบ',
    hatchDate: '2016-02-01',
    weightKg: 3.75,
    bloodline: 'สายประดู่หางดำเชียงใหม่หนึ่งของศูนย์วิจัยสันป่าตอง',
    imageNames: getImageNames('pradu-hang-dam-rooster'),
  });
}
