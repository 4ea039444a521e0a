export const matches = {
  newMatches: 'แมตช์ใหม่',
  messages: 'ข้อความ',
  emptyTitle: 'ยังไม่มีแมตช์ ลองปัดดูไก่ต่อได้เลย',
  keepSwiping: 'ปัดดูต่อ',
  noMessagesTitle: 'ยังไม่มีข้อความ',
  noMessagesHint: 'แตะแมตช์ใหม่เพื่อเริ่มทักทาย',
  deletedUser: 'ผู้ใช้ที่ลบบัญชีแล้ว',
  removedChicken: 'ถูกลบแล้ว',
  ownPreview: 'คุณ: {{preview}}',
  previews: { image: 'ส่งรูปภาพ', viewing: 'ขอนัดดูไก่' },
  hasUnsentMessages: 'มีข้อความที่ยังไม่ได้ส่ง',
};
