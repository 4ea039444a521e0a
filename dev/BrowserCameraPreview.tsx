import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps } from '@/device/media';
import { captureVideoFrame } from './video-frame';

export function BrowserCameraPreview({ ref, isMuted, onReady, onError }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const openedStream = navigator.mediaDevices.getUserMedia({ video: true, audio: !isMuted }).then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
        return stream;
      },
      () => reportError(),
    );
    return () => void openedStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [isMuted]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = videoRef.current!;
      return {
        kind: 'photo',
        uri: captureVideoFrame(video),
        width: video.videoWidth,
        height: video.videoHeight,
      };
    },
    recordVideo: (maxDurationSec) =>
      new Promise((resolve) => {
        const stream = videoRef.current?.srcObject as MediaStream;
        const recorder = new MediaRecorder(stream, { mimeType: 'video/mp4;codecs=avc1' });
        const timer = setTimeout(() => recorder.stop(), maxDurationSec * 1000);
        recorder.addEventListener('dataavailable', ({ data }) => {
          clearTimeout(timer);
          resolve({ kind: 'video', uri: URL.createObjectURL(data) });
        });
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      onPlaying={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
