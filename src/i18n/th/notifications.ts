export const notifications = {
  channels: {
    matches: 'แมตช์ใหม่',
    messages: 'ข้อความ',
    viewings: 'นัดดูไก่',
    records: 'สุขภาพและการเพาะพันธุ์',
  },
  disabled: 'การแจ้งเตือนปิดอยู่',
  enable: 'เปิดเลย',
  imageMessage: 'ส่งรูปถึงคุณ',
  viewing: {
    proposed: '{{name}} ขอนัดดูไก่',
    changed: '{{name}} ขอเปลี่ยนนัดดูไก่',
    accepted: '{{name}} รับนัดดูไก่แล้ว',
    declined: '{{name}} ปฏิเสธนัดดูไก่',
    cancelled: 'นัดดูไก่กับ {{name}} ถูกยกเลิก',
  },
};
