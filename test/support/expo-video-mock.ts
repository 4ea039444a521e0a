import { useState } from 'react';

export const VideoView = 'VideoView';

export function useVideoPlayer(_source, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = { play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  return player;
}
