export const profile = {
  onboardingTitle: 'สร้างโปรไฟล์',
  onboardingHint: 'คนเลี้ยงไก่คนอื่นจะเห็นข้อมูลนี้คู่กับไก่ของคุณ',
  start: 'เริ่มใช้งาน',
  useAnotherAccount: 'ใช้บัญชีอื่น',
  displayName: 'ชื่อที่แสดง',
  displayNamePlaceholder: 'ชื่อของคุณหรือชื่อฟาร์ม',
  displayNameLength: 'ชื่อที่แสดงต้องยาว {{min}}–{{max}} ตัวอักษร',
  selectProvince: 'กรุณาเลือกจังหวัด',
  bio: 'แนะนำตัว',
  bioPlaceholder: 'เลี้ยงสายพันธุ์อะไร เลี้ยงมานานแค่ไหน',
};
