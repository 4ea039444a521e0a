export const mediaViewer = {
  photo: 'รูป',
  video: 'วิดีโอ',
  previous: 'รูปก่อนหน้า',
  next: 'รูปถัดไป',
  zoomIn: 'ซูมเข้า',
  zoomOut: 'ซูมออก',
  openPhoto: 'ดูรูปเต็มจอ',
  playVideo: 'เล่นวิดีโอ',
  videoFailed: 'เล่นวิดีโอนี้ไม่สำเร็จ',
};
