export const myChickens = {
  add: 'เพิ่มไก่',
  totalLikes_one: 'ถูกใจรวม {{count}} ครั้ง',
  totalLikes_other: 'ถูกใจรวม {{count}} ครั้ง',
  searchPlaceholder: 'ชื่อหรือเบอร์ห่วงขา',
  draft: 'ฉบับร่าง',
  underReview: 'รอตรวจสอบ',
  continueDraft: 'กรอกข้อมูลไก่ที่ค้างไว้ต่อ',
  continueNamedDraft: 'กรอกข้อมูล {{name}} ต่อ',
  emptyTitle: 'เพิ่มไก่ตัวแรกของคุณเพื่อเริ่มแมตช์',
  emptyMessage: 'ไก่ที่คุณกดถูกใจไว้ยังอยู่ครบ\nและจะแมตช์ได้เมื่อคุณมีไก่ของตัวเอง',
  noMatches: 'ไม่พบไก่ที่ค้นหา',
  showAll: 'ดูทั้งหมด',
};
