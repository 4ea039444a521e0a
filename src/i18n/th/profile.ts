export const profile = {
  onboardingTitle: 'สร้างโปรไฟล์',
  onboardingHint: 'เพื่อนคนรักไก่จะเห็นข้อมูลนี้คู่กับไก่ของคุณ',
  start: 'เริ่มใช้งาน',
  useAnotherAccount: 'ใช้บัญชีอื่น',
  displayName: 'ชื่อที่แสดง',
  displayNamePlaceholder: 'ชื่อของคุณหรือชื่อฟาร์ม',
  displayNameLength: 'ชื่อที่แสดงต้องยาว {{min}}–{{max}} ตัวอักษร',
  provincePlaceholder: 'จังหวัดที่คุณอยู่',
  provinceRequired: 'กรุณาเลือกจังหวัด',
  bio: 'แนะนำตัว',
  bioPlaceholder: 'เลี้ยงสายพันธุ์อะไร เลี้ยงมานานแค่ไหน',
};
