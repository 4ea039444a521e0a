import { TEST_LOGINS } from '../test-logins.js';
import type { Plumage } from './plumages.js';

export interface SeedUser {
  email: string;
  phone?: string;
  displayName: string;
  province: string;
  bio: string;
  /** The plumage of each chicken, by name. Names are unique in the seed. */
  chickens: Record<string, Plumage>;
}

export const SEED_USERS = {
  lanna: {
    ...TEST_LOGINS.breeder,
    displayName: 'ล้านนาไก่งามฟาร์ม',
    province: 'TH-50',
    bio: 'เลี้ยงประดู่หางดำและไก่เบตงมา 12 ปี จดพันธุ์ประวัติทุกตัว แวะมาดูไก่ที่สันทรายได้ทุกเสาร์อาทิตย์',
    chickens: {
      ขุนดอย: 'pradu-hang-dam-rooster',
      คำแก้ว: 'pradu-hang-dam-hen',
      พายุ: 'pradu-hang-dam-rooster',
      เอื้องผึ้ง: 'pradu-hang-dam-hen',
      สายหมอก: 'pradu-hang-dam-hen',
      ขมิ้น: 'betong-hen',
    },
  },
  songKhwae: {
    ...TEST_LOGINS.partner,
    displayName: 'สองแควฟาร์ม',
    province: 'TH-65',
    bio: 'อนุรักษ์ไก่เหลืองหางขาวสายพิษณุโลก ยินดีแลกเปลี่ยนความรู้เรื่องการคัดพันธุ์',
    chickens: {
      ทองแท้: 'lueang-hang-khao-rooster',
      ขุนศึก: 'pradu-hang-dam-rooster',
      ดาวเรือง: 'betong-hen',
      สำลี: 'chee-rooster',
    },
  },
  nok: {
    ...TEST_LOGINS.enthusiast,
    displayName: 'นก คนรักไก่',
    province: 'TH-10',
    bio: 'ยังไม่มีไก่ของตัวเอง กำลังหาสายพันธุ์ที่เลี้ยงในบ้านได้',
    chickens: {},
  },
  rimKhong: {
    email: 'rimkhong@example.com',
    displayName: 'ฟาร์มริมโขง',
    province: 'TH-43',
    bio: 'ไก่พื้นเมืองเลี้ยงปล่อยริมแม่น้ำโขง',
    chickens: { บั้งไฟ: 'daeng-rooster', ส้มจี๊ด: 'rhode-island-red-hen', ผ้าขาวม้า: 'plymouth-rock-hen' },
  },
  korat: {
    email: 'korat@example.com',
    displayName: 'โคราชเฮอริเทจฟาร์ม',
    province: 'TH-30',
    bio: 'ฟาร์มครอบครัวรุ่นที่สาม อยู่ปากช่อง',
    chickens: {
      ตะวัน: 'daeng-rooster',
      ภูผา: 'brahma-rooster',
      ถั่วแดง: 'rhode-island-red-hen',
      ทองเอก: 'lueang-hang-khao-rooster',
    },
  },
  banKaiDam: {
    email: 'bankaidam@example.com',
    displayName: 'บ้านไก่ดำ',
    province: 'TH-90',
    bio: 'เพาะอายัมเซมานีที่หาดใหญ่',
    chickens: { นิล: 'ayam-cemani-rooster', เฉาก๊วย: 'ayam-cemani-rooster', งาดำ: 'polish-hen' },
  },
  rimPing: {
    email: 'rimping@example.com',
    displayName: 'สวนริมปิง',
    province: 'TH-51',
    bio: 'ไก่สวยงามในสวนลำไย เด็ก ๆ มาอุ้มได้',
    chickens: { ปอมปอม: 'polish-hen', ปุยฝ้าย: 'silkie-hen', ลูกไม้: 'sebright-hen', ลำไย: 'wyandotte-hen' },
  },
  thaPhra: {
    email: 'thaphra@example.com',
    displayName: 'ฟาร์มท่าพระ',
    province: 'TH-40',
    bio: 'ไก่ชีท่าพระ ขนขาวสะอาด แข็งแรง เลี้ยงง่าย',
    chickens: { ข้าวเหนียว: 'chee-rooster', เมฆขาว: 'chee-rooster', มุก: 'wyandotte-hen' },
  },
  raiKhai: {
    email: 'raikhai@example.com',
    displayName: 'ไร่ไข่อารมณ์ดี',
    province: 'TH-70',
    bio: 'แม่ไก่ไข่เลี้ยงปล่อยที่สวนผึ้ง',
    chickens: { ม้าลาย: 'plymouth-rock-hen', อบเชย: 'rhode-island-red-hen', เกล็ดเงิน: 'wyandotte-hen' },
  },
  chan: {
    email: 'chan@example.com',
    displayName: 'พี่ต้น ไก่แจ้เมืองจันท์',
    province: 'TH-22',
    bio: 'ส่งไก่แจ้เข้าประกวดทุกปี',
    chickens: {
      ข้าวปุ้น: 'kai-jae-rooster',
      จิ๋ว: 'kai-jae-rooster',
      พลอย: 'sebright-hen',
      มังคุด: 'kai-jae-rooster',
    },
  },
  betong: {
    email: 'betong@example.com',
    displayName: 'สวนหมอกเบตง',
    province: 'TH-95',
    bio: 'ไก่เบตงแท้จากต้นกำเนิด',
    chickens: { ทองหยอด: 'betong-hen', ชาชัก: 'daeng-rooster', ยักษ์: 'brahma-rooster' },
  },
  krungKao: {
    email: 'krungkao@example.com',
    displayName: 'กรุงเก่าไก่แปลก',
    province: 'TH-14',
    bio: 'สะสมไก่สายพันธุ์หายากจากทั่วเอเชีย',
    chickens: { มังกร: 'dong-tao-rooster', ช้างน้อย: 'dong-tao-rooster', สายไหม: 'silkie-hen' },
  },
} satisfies Record<string, SeedUser>;

export type SeedUserKey = keyof typeof SEED_USERS;

/** Chickens in a pedigree need ages in generation order. */
export const AGE_MONTHS_BY_NAME: Record<string, number> = {
  ขุนดอย: 46,
  คำแก้ว: 42,
  พายุ: 25,
  เอื้องผึ้ง: 22,
  ขุนศึก: 14,
  สายหมอก: 9,
};
