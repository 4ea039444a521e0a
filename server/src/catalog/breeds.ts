export const BREED_GROUPS = ['thai_native', 'game', 'bantam', 'ornamental', 'utility'] as const;

interface Breed {
  code: string;
  nameTh: string;
  nameEn: string;
  /** A section of the breed picker, not a taxon. */
  group: (typeof BREED_GROUPS)[number] | null;
  aliases: string[];
}

// Model-written; not reviewed by a native speaker or a breeder.
// prettier-ignore
export const BREEDS: Breed[] = [
  { code: 'lueang_hang_khao', nameTh: 'เหลืองหางขาว', nameEn: 'Lueang Hang Khao', group: 'thai_native', aliases: ['ไก่เหลือง', 'ไก่พระนเรศวร', 'ไก่เจ้าเลี้ยง', 'เหลืองพิษณุโลก', 'Leung Hang Khao', 'Yellow White-tail'] },
  { code: 'pradu_hang_dam', nameTh: 'ประดู่หางดำ', nameEn: 'Pradu Hang Dam', group: 'thai_native', aliases: ['ไก่ประดู่', 'ประดู่ดำ', 'ประดู่หางดำเชียงใหม่', 'ประดู่แสมดำ', 'Pradu Hang Dum', 'Pradoo Hang Dam'] },
  { code: 'pradu_lao_hang_khao', nameTh: 'ประดู่เลาหางขาว', nameEn: 'Pradu Lao Hang Khao', group: 'thai_native', aliases: ['ประดู่เลา', 'ประดู่หางขาว', 'Pradu Lao'] },
  { code: 'khiao_lao', nameTh: 'เขียวเลา', nameEn: 'Khiao Lao', group: 'thai_native', aliases: ['เขียวเลาหางขาว', 'Khiao Lao Hang Khao', 'Kiew Lao'] },
  { code: 'khiao_hang_dam', nameTh: 'เขียวหางดำ', nameEn: 'Khiao Hang Dam', group: 'thai_native', aliases: ['ไก่เขียว', 'เขียวกา', 'เขียวพาลี', 'Khiao Ka', 'Khiao Phali'] },
  { code: 'nok_daeng', nameTh: 'นกแดง', nameEn: 'Nok Daeng', group: 'thai_native', aliases: ['นกแดงหางแดง', 'Nok Dang'] },
  { code: 'nok_kot', nameTh: 'นกกด', nameEn: 'Nok Kot', group: 'thai_native', aliases: ['นกกดหางดำ', 'นกกรด', 'Nok Kod'] },
  { code: 'thong_daeng', nameTh: 'ทองแดง', nameEn: 'Thong Daeng', group: 'thai_native', aliases: ['ทองแดงหางดำ', 'Thong Dang'] },
  { code: 'thao', nameTh: 'เทา', nameEn: 'Thao (Thai Grey)', group: 'thai_native', aliases: ['ไก่เทา', 'เทาหางขาว', 'เทาทอง', 'Thao Hang Khao', 'Thai Gray'] },
  { code: 'chi', nameTh: 'ชี', nameEn: 'Chi (Thai White)', group: 'thai_native', aliases: ['ไก่ชี', 'ขาวชี', 'ชีท่าพระ', 'Chee'] },
  { code: 'lai_hang_khao', nameTh: 'ลายหางขาว', nameEn: 'Lai Hang Khao', group: 'thai_native', aliases: ['ไก่ลาย', 'ลายข้าวตอก'] },
  { code: 'daeng_surat', nameTh: 'แดงสุราษฎร์', nameEn: 'Daeng Surat', group: 'thai_native', aliases: ['ไก่แดง', 'ไก่แดงสุราษฎร์ธานี', 'Dang Surat'] },
  { code: 'kho_lon', nameTh: 'คอล่อน', nameEn: 'Kho Lon (Thai Naked Neck)', group: 'thai_native', aliases: ['ไก่คอล่อน', 'คอล่อนพัทลุง', 'ไก่คอเปลือย', 'Naked Neck'] },
  { code: 'thai_village', nameTh: 'ไก่บ้าน', nameEn: 'Thai Village Chicken', group: 'thai_native', aliases: ['ไก่พื้นเมือง', 'ไก่พื้นบ้าน', 'Kai Ban', 'Thai Native'] },
  { code: 'red_junglefowl', nameTh: 'ไก่ป่า', nameEn: 'Red Junglefowl', group: 'thai_native', aliases: ['ไก่ป่าตุ้มหูขาว', 'ไก่ป่าตุ้มหูแดง', 'ไก่เถื่อน', 'Kai Pa', 'Jungle Fowl'] },
  { code: 'kai_tang', nameTh: 'ไก่ตั้ง (ไก่ต่อ)', nameEn: 'Kai Tang (Junglefowl Cross)', group: 'thai_native', aliases: ['ไก่ตั้ง', 'ไก่ต่อ', 'ไก่ป่าลูกผสม', 'Kai To', 'Kai Tor'] },
  { code: 'mae_hong_son', nameTh: 'ไก่แม่ฮ่องสอน', nameEn: 'Mae Hong Son', group: 'thai_native', aliases: ['ไก่พื้นเมืองแม่ฮ่องสอน'] },
  { code: 'fah_luang', nameTh: 'ไก่ฟ้าหลวง', nameEn: 'Fah Luang', group: 'thai_native', aliases: ['ไก่ดำฟ้าหลวง', 'Fa Luang'] },
  { code: 'thai_game', nameTh: 'ไก่ชนไทย', nameEn: 'Thai Game', group: 'game', aliases: ['ไก่ชน', 'ไก่ไทย', 'ไก่อู', 'Kai Chon'] },
  { code: 'burmese', nameTh: 'พม่า', nameEn: 'Burmese Game', group: 'game', aliases: ['ไก่พม่า', 'ม้าล่อ', 'พม่ารำวง', 'Phama', 'Pama', 'Myanmar'] },
  { code: 'saigon', nameTh: 'ไซ่ง่อน', nameEn: 'Saigon Game', group: 'game', aliases: ['ไก่ไซ่ง่อน', 'ไซง่อน', 'ง่อน', 'ไก่เวียดนาม', 'Ga Noi', 'Vietnamese Game'] },
  { code: 'pa_koi', nameTh: 'ป่าก๋อย', nameEn: 'Pa Koi', group: 'game', aliases: ['ไก่ป่าก๋อย', 'ก๋อย', 'เหล่าป่าก๋อย', 'Pakoy', 'Pakhoy'] },
  { code: 'burmese_saigon', nameTh: 'พม่าง่อน', nameEn: 'Burmese-Saigon Cross', group: 'game', aliases: ['ม่าง่อน', 'พม่าไซ่ง่อน', 'Mangon'] },
  { code: 'trat_game', nameTh: 'ไก่ตราด', nameEn: 'Trat Game', group: 'game', aliases: ['ไก่ชนตราด', 'ไก่เชิงตราด', 'Kai Trat'] },
  { code: 'shamo', nameTh: 'ชาโม', nameEn: 'Shamo', group: 'game', aliases: ['ชาโม่', 'ไก่ชนญี่ปุ่น', 'Japanese Game'] },
  { code: 'asil', nameTh: 'อาซีล', nameEn: 'Asil', group: 'game', aliases: ['อาซิล', 'ไก่ชนอินเดีย', 'Aseel'] },
  { code: 'brazilian_game', nameTh: 'บราซิล', nameEn: 'Brazilian Game', group: 'game', aliases: ['ไก่บราซิล', 'ไก่ชนบราซิล'] },
  { code: 'thai_bantam', nameTh: 'ไก่แจ้', nameEn: 'Thai Bantam', group: 'bantam', aliases: ['แจ้', 'ไก่แจ้ไทย', 'Kai Chae', 'Kai Jae'] },
  { code: 'japanese_bantam', nameTh: 'ไก่แจ้ญี่ปุ่น', nameEn: 'Japanese Bantam', group: 'bantam', aliases: ['ไก่แจ้สากล', 'ชาโบะ', 'Chabo'] },
  { code: 'serama', nameTh: 'เซรามา', nameEn: 'Serama', group: 'bantam', aliases: ['เซราม่า', 'ซารามอ', 'ไก่แจ้มาเลย์', 'Malaysian Serama'] },
  { code: 'sebright', nameTh: 'ซีไบรท์', nameEn: 'Sebright', group: 'bantam', aliases: ['ซีไบร์ท', 'ซีไบรต์', 'Seabright'] },
  { code: 'pekin_bantam', nameTh: 'โคชินแคระ', nameEn: 'Pekin Bantam', group: 'bantam', aliases: ['มินิโคชิน', 'ไก่แจ้ปักกิ่ง', 'Cochin Bantam', 'Mini Cochin'] },
  { code: 'silkie', nameTh: 'ซิลกี้', nameEn: 'Silkie', group: 'ornamental', aliases: ['ไก่ซิลกี้', 'ซิลค์กี้', 'ไก่ไหม', 'ไก่ขนปุย', 'Silky'] },
  { code: 'polish', nameTh: 'โปแลนด์', nameEn: 'Polish', group: 'ornamental', aliases: ['ไก่โปแลนด์', 'โปลิช', 'ไก่หัวจุก', 'Poland'] },
  { code: 'brahma', nameTh: 'บราห์มา', nameEn: 'Brahma', group: 'ornamental', aliases: ['บราม่า', 'บราห์ม่า', 'ไก่ยักษ์บราม่า'] },
  { code: 'cochin', nameTh: 'โคชิน', nameEn: 'Cochin', group: 'ornamental', aliases: ['ไก่โคชิน', 'โคชินยักษ์'] },
  { code: 'ayam_cemani', nameTh: 'อายัมเซมานี', nameEn: 'Ayam Cemani', group: 'ornamental', aliases: ['ไก่ดำอินโด', 'ไก่ดำอินโดนีเซีย', 'เซมานี', 'Cemani'] },
  { code: 'dong_tao', nameTh: 'ดองเต่า', nameEn: 'Dong Tao', group: 'ornamental', aliases: ['ดงเต่า', 'ด่งเต๋า', 'ไก่ตีนโต', 'ไก่ขาใหญ่', 'ไก่มังกร', 'Dragon Chicken'] },
  { code: 'phoenix', nameTh: 'ฟีนิกซ์', nameEn: 'Phoenix', group: 'ornamental', aliases: ['ฟินิกซ์', 'ไก่หางยาว', 'Long-tail'] },
  { code: 'orpington', nameTh: 'ออร์พิงตัน', nameEn: 'Orpington', group: 'ornamental', aliases: ['ออพิงตัน', 'บัฟออร์พิงตัน', 'Buff Orpington'] },
  { code: 'wyandotte', nameTh: 'ไวแอนดอตต์', nameEn: 'Wyandotte', group: 'ornamental', aliases: ['ไวแอนดอท', 'ไวน์ดอท'] },
  { code: 'betong', nameTh: 'เบตง', nameEn: 'Betong', group: 'utility', aliases: ['ไก่เบตง', 'Baytong'] },
  { code: 'phu_phan_black', nameTh: 'ไก่ดำภูพาน', nameEn: 'Phu Phan Black', group: 'utility', aliases: ['ดำภูพาน', 'Phuphan'] },
  { code: 'mongolian_black', nameTh: 'ไก่ดำมองโกล', nameEn: 'Mongolian Black-bone', group: 'utility', aliases: ['ไก่ดำมองโกเลีย', 'มองโกล'] },
  { code: 'korat', nameTh: 'ไก่โคราช', nameEn: 'Korat', group: 'utility', aliases: ['ไก่เนื้อโคราช', 'Khorat'] },
  { code: 'rhode_island_red', nameTh: 'โรดไอแลนด์เรด', nameEn: 'Rhode Island Red', group: 'utility', aliases: ['ไก่โรด', 'ไก่โร้ด', 'โร้ดไอแลนด์เรด', 'โรดไทย', 'RIR'] },
  { code: 'barred_plymouth_rock', nameTh: 'บาร์พลีมัธร็อค', nameEn: 'Barred Plymouth Rock', group: 'utility', aliases: ['ไก่บาร์', 'บาร์พลีมัทร็อค', 'พลีมัธร็อก', 'Barred Rock', 'BPR'] },
  { code: 'leghorn', nameTh: 'เล็กฮอร์น', nameEn: 'Leghorn', group: 'utility', aliases: ['เลกฮอร์น', 'เล็กฮอร์นขาว', 'White Leghorn'] },
  { code: 'australorp', nameTh: 'ออสตราลอป', nameEn: 'Australorp', group: 'utility', aliases: ['ออสตราลอร์ป', 'แบล็คออสตราลอป', 'ไก่ดำออสเตรเลีย', 'Black Australorp'] },
  { code: 'mixed', nameTh: 'ลูกผสม', nameEn: 'Mixed breed', group: null, aliases: ['พันธุ์ผสม', 'พันทาง', 'ไก่ลูกผสม', 'Crossbreed', 'Hybrid'] },
  { code: 'other', nameTh: 'อื่น ๆ', nameEn: 'Other', group: null, aliases: ['พันธุ์อื่น', 'อื่นๆ'] },
];
