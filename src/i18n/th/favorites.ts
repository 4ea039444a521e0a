export const favorites = {
  add: 'เก็บเป็นตัวโปรด',
  remove: 'นำออกจากตัวโปรด',
  removeMessage: '{{name}} จะหายไปจากหน้าตัวโปรด',
  removeHint: 'กดค้างที่รูปไก่เพื่อนำออก',
  unavailable: 'ไก่ตัวนี้ไม่เปิดให้ดูแล้ว',
  emptyTitle: 'ยังไม่มีไก่ตัวโปรด',
  emptyMessage: 'ชอบตัวไหน แตะรูปดาวเก็บไว้ดูที่นี่ได้เลย',
  browse: 'ไปส่องไก่',
};
