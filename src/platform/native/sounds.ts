import Sound from 'react-native-sound';

import type {Platform} from '../platform';

/**
 * Returns a function that plays one of the files of scripts/generateSounds.ts
 * at media volume, over any music.
 *
 * That is Android's default, and AppDelegate.swift configures it on iOS.
 * `Sound.setCategory('Playback', true)` would stop the user's music, because it
 * adds a Bluetooth option that iOS accepts only for recording categories.
 */
export function createSoundPlayer(
  onError: (error: Error) => void,
): Platform['playSound'] {
  return function playSound(name) {
    const fileName = `${name}.wav`;
    const sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error: unknown) => {
      if (error) {
        onError(
          new Error(
            `Loading failed: fileName=${fileName} error=${JSON.stringify(error)}`,
          ),
        );
        return;
      }
      // On iOS, the library replays an unreleased sound after a phone call or
      // a change of audio route, such as connecting earphones.
      sound.play(() => sound.release());
    });
  };
}
