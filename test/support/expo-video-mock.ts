export const VideoView = 'VideoView';

const player = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };

export const useVideoPlayer = () => player;
