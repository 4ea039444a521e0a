import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { createRef } from 'react';
import { phoneMedia } from '@/device/phone/phone-media';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn() }));

describe('requestPermission', () => {
  it.each([
    ['camera', { granted: true }, Camera.requestCameraPermissionsAsync],
    ['camera', { granted: false, canAskAgain: false }, Camera.requestCameraPermissionsAsync],
    ['microphone', { granted: false, canAskAgain: true }, Camera.requestMicrophonePermissionsAsync],
  ])('maps the %s response %j', async (permission, response, requestPermission) => {
    requestPermission.mockResolvedValueOnce(response);

    expect(await phoneMedia.requestPermission(permission)).toBe(response.granted);
  });
});

describe('pickFromLibrary', () => {
  it('returns the selected files, with durations in seconds', async () => {
    const photo = { uri: 'file:///a.heic', width: 30, height: 40, mimeType: 'image/heic' };
    launchImageLibraryAsync.mockResolvedValue({
      assets: [
        { ...photo, type: 'image', fileSize: 100 },
        { type: 'video', uri: 'file:///b.mp4', fileSize: 200, duration: 60_400 },
      ],
    });

    expect(await phoneMedia.pickFromLibrary(['photo', 'video'], 10)).toEqual([
      { ...photo, kind: 'photo', sizeBytes: 100 },
      { kind: 'video', uri: 'file:///b.mp4', sizeBytes: 200, durationSec: 60.4 },
    ]);
    expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: 10,
      }),
    );
  });

  it('returns no files when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phoneMedia.pickFromLibrary(['photo'], 1)).toEqual([]);
  });
});

describe('extractPosterFrame', () => {
  /** As on iOS, the player has no frames until its status has changed. */
  function mockPlayer(status) {
    let frames = [];
    const player = {
      addListener: (_event, listener) =>
        setTimeout(() => {
          frames = [{}];
          listener({ status });
        }),
      replaceAsync: async () => {},
      generateThumbnailsAsync: async () => frames,
      release: jest.fn(),
    };
    createVideoPlayer.mockReturnValue(player);
    return player;
  }

  it('saves the first frame after the video has loaded', async () => {
    mockPlayer('readyToPlay');

    expect(await phoneMedia.extractPosterFrame('file:///b.mp4')).toBe('file:///cache/prepared.jpeg');
  });

  it('rejects a damaged video and releases the player', async () => {
    const player = mockPlayer('error');

    await expect(phoneMedia.extractPosterFrame('file:///b.mp4')).rejects.toThrow('Cannot load file:///b.mp4');
    expect(player.release).toHaveBeenCalled();
  });
});

describe('CameraPreview', () => {
  function renderCamera(mode, nativeCamera) {
    const ref = createRef();
    render(<phoneMedia.CameraPreview ref={ref} mode={mode} facing="back" isMuted />, {
      createNodeMock: () => nativeCamera,
    });
    return { camera: ref.current, viewProps: screen.UNSAFE_getByType(CameraView).props };
  }

  it('takes a photo without the video resolution', async () => {
    const photo = { uri: 'file:///a.jpg', width: 3000, height: 4000 };
    const { camera, viewProps } = renderCamera('photo', { takePictureAsync: async () => photo });

    expect(await camera.takePhoto()).toEqual({ kind: 'photo', ...photo });
    expect(viewProps.videoQuality).toBeUndefined();
  });

  it('records H.264 at 720p up to the duration limit', async () => {
    const recordAsync = jest.fn(async () => ({ uri: 'file:///b.mov' }));
    const { camera, viewProps } = renderCamera('video', { recordAsync });

    expect(await camera.recordVideo(60)).toEqual({ kind: 'video', uri: 'file:///b.mov' });
    expect(recordAsync).toHaveBeenCalledWith({ maxDuration: 60, codec: 'avc1' });
    expect(viewProps).toMatchObject({ mode: 'video', videoQuality: '720p', mute: true });
  });
});
