import type { Language } from '../users/user.entity.js';

const THAI_TEXTS = {
  appName: 'ไก่งาม',
  tagline: 'อวดไก่ หาคู่ผสมพันธุ์ คุยกับคนรักไก่ทั่วไทย',
  openInApp: 'เปิดในแอปไก่งาม',
  gallery: 'รูปและวิดีโอ',
  likeCount: 'จำนวนถูกใจ',
  age: 'อายุ',
  weight: 'น้ำหนัก',
  color: 'สี',
  bloodline: 'สายเลือด',
  openForBreeding: 'เปิดรับผสมพันธุ์',
  underOneMonth: 'ไม่ถึง 1 เดือน',
  yearUnit: 'ปี',
  monthUnit: 'เดือน',
  kilogramUnit: 'กก.',
  sexes: { rooster: 'ตัวผู้', hen: 'ตัวเมีย', unknown: 'ยังไม่ทราบเพศ' },
  flockStatuses: { sold: 'ขายแล้ว', deceased: 'ตายแล้ว' },
  notFoundTitle: 'ลิงก์นี้ใช้ไม่ได้แล้ว',
  notFoundMessage: 'เจ้าของอาจปิดการแชร์ไก่ตัวนี้ไปแล้ว ลองขอลิงก์ใหม่ หรือเข้าไปดูไก่ตัวอื่นในแอป',
};

const ENGLISH_TEXTS: typeof THAI_TEXTS = {
  appName: 'KaiNgam',
  tagline: 'Show your chickens and meet breeders across Thailand',
  openInApp: 'Open in KaiNgam',
  gallery: 'Photos and videos',
  likeCount: 'Likes',
  age: 'Age',
  weight: 'Weight',
  color: 'Color',
  bloodline: 'Bloodline',
  openForBreeding: 'Open for breeding',
  underOneMonth: 'Under 1 month',
  yearUnit: 'yr',
  monthUnit: 'mo',
  kilogramUnit: 'kg',
  sexes: { rooster: 'Rooster', hen: 'Hen', unknown: 'Sex not known yet' },
  flockStatuses: { sold: 'Sold', deceased: 'Deceased' },
  notFoundTitle: 'This link is no longer available',
  notFoundMessage:
    'The owner may have stopped sharing this chicken. Ask for a new link, or see other chickens in the app.',
};

export const SHARE_PAGE_TEXTS: Record<Language, typeof THAI_TEXTS> = { th: THAI_TEXTS, en: ENGLISH_TEXTS };
