export const mediaViewer = {
  photo: 'Photo',
  video: 'Video',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  openPhoto: 'View full screen',
  playVideo: 'Play video',
  videoFailed: 'Couldn’t play this video',
};
