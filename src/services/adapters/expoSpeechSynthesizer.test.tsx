import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { expoSpeechSynthesizer } from './expoSpeechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(setAudioModeAsync).mockResolvedValue();
  jest.mocked(stop).mockResolvedValue();
  jest.mocked(speak).mockImplementation((_text, options) => (options?.onDone as () => void)());
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('overrides the silent switch before it speaks', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => {
    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true }),
    );
    (options?.onDone as () => void)();
  });
  expect(await expoSpeechSynthesizer.speakText('Glasses on', 'en')).toBe('finished');
});

it('keeps the audio session in the background', async () => {
  await expoSpeechSynthesizer.speakText('Glasses on', 'en');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true }),
  );
});

it('sets no audio mode on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await expoSpeechSynthesizer.speakText('Glasses on', 'en');
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

it('speaks although the audio mode call never settles', async () => {
  jest.mocked(setAudioModeAsync).mockReturnValue(new Promise(() => undefined));
  expect(await expoSpeechSynthesizer.speakText('Glasses on', 'en')).toBe('finished');
});

it('speaks even when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValue(new Error('Session is busy'));
  expect(await expoSpeechSynthesizer.speakText('Glasses on', 'en')).toBe('finished');
});

it('reports a stop that the engine does not report', async () => {
  jest.mocked(speak).mockReset();
  const outcome = expoSpeechSynthesizer.speakText('Glasses off', 'en');
  expoSpeechSynthesizer.stopSpeech();
  expect(await outcome).toBe('stopped');
});

it('reports a stalled engine as a failure', async () => {
  jest.mocked(speak).mockReset();
  const outcome = expoSpeechSynthesizer.speakText('Glasses on', 'en');
  jest.advanceTimersByTime(30_000);
  expect(await outcome).toBe('failed');
});

it('empties the native queue on stop', () => {
  expoSpeechSynthesizer.stopSpeech();
  expect(stop).toHaveBeenCalled();
});

it('reports an engine error', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => options?.onError?.(new Error()));
  expect(await expoSpeechSynthesizer.speakText('Glasses on', 'en')).toBe('failed');
});

it.each([
  ['ios', 'es', 'es-ES'],
  ['ios', 'fr', 'fr-FR'],
  ['android', 'es', 'es'],
  ['android', 'fr', 'fr'],
] as const)('on %s names language %s as %s', async (platform, language, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await expoSpeechSynthesizer.speakText('Maximum', language);
  expect(speak).toHaveBeenCalledWith('Maximum', expect.objectContaining({ language: expected }));
});
