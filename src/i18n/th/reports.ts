export const reports = {
  chickenTitle: 'รายงานไก่ตัวนี้',
  userTitle: 'รายงานผู้ใช้นี้',
  hint: 'เลือกเหตุผล อีกฝ่ายจะไม่รู้ว่าใครรายงาน',
  reasons: {
    animal_welfare: 'ทารุณกรรมหรือละเลยสัตว์',
    fraud: 'หลอกลวง',
    inappropriate: 'เนื้อหาไม่เหมาะสม',
    spam: 'สแปม',
    other: 'อื่น ๆ',
  },
  note: 'รายละเอียด',
  notePlaceholder: 'เล่าสั้น ๆ ว่าเกิดอะไรขึ้น',
  send: 'ส่งรายงาน',
  sent: 'ขอบคุณที่แจ้ง ทีมงานจะตรวจสอบให้',
};
