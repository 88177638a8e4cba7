import Sound from 'react-native-sound';

import {type Platform, SOUND_NAMES} from '../platform';

/**
 * Loads the files of scripts/generateSounds.ts, and returns a function that
 * plays one at media volume, over any music.
 *
 * That is Android's default, and AppDelegate.swift configures it on iOS.
 * `Sound.setCategory('Playback', true)` would stop the user's music, because it
 * adds a Bluetooth option that iOS accepts only for recording categories.
 */
export function createSoundPlayer(
  onError: (error: Error) => void,
): Platform['playSound'] {
  function loadSound(fileName: string): Sound {
    return new Sound(fileName, Sound.MAIN_BUNDLE, (error: unknown) => {
      if (error) {
        onError(
          new Error(
            `Loading failed: fileName=${fileName} error=${JSON.stringify(error)}`,
          ),
        );
      }
    });
  }

  const sounds = new Map(
    SOUND_NAMES.map(name => [name, loadSound(`${name}.wav`)]),
  );
  return name => sounds.get(name)?.play();
}
