export const users = {
  title: 'หน้าฟาร์ม',
  ownTitle: 'หน้าฟาร์มของฉัน',
  ownPageHint: 'มุมมองที่คนอื่นเห็น',
  matched: 'แมตช์กันแล้ว',
  memberSince: 'สมาชิกตั้งแต่ {{month}}',
  openChat: 'เปิดแชต',
  editProfile: 'แก้ไขโปรไฟล์',
  noChickens: 'ยังไม่มีไก่ให้ชม',
  addChicken: 'เพิ่มไก่',
  menu: 'ตัวเลือกเพิ่มเติม',
  unavailable: 'หน้าฟาร์มนี้ไม่เปิดให้ดูแล้ว',
};
