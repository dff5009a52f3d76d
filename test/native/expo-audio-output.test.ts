import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoAudioOutput } from '../../src/native/expo-audio-output';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
}));

test('sound ignores the silent switch and mixes with other apps', () => {
  createExpoAudioOutput();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
});

test('a tone is rewound before it plays', async () => {
  const calls: string[] = [];
  jest.mocked(createAudioPlayer).mockReturnValue({
    seekTo: async (seconds: number) => calls.push(`seekTo(${seconds})`),
    play: () => calls.push('play()'),
  });

  createExpoAudioOutput().playTone('matched');
  await Promise.resolve();

  expect(calls).toEqual(['seekTo(0)', 'play()']);
});
