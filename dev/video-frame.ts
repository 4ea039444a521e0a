/** Chromium plays only the audio of an HEVC video, whose frame is then blank. */
const BLANK_FRAME_SIDE_PX = 400;

/** Returns the frame that `video` shows as a JPEG data URL. */
export function captureVideoFrame(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth || BLANK_FRAME_SIDE_PX;
  canvas.height = video.videoHeight || BLANK_FRAME_SIDE_PX;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL('image/jpeg');
}
