import { AccessibilityInfo } from 'react-native';

import type { MediaServices } from '../media';
import { createDeviceAudioPlayer } from './audio-player';
import { lockOrientation } from './orientation';
import { probeStream } from './stream-probe';
import { createDeviceVideoPlayer } from './video-player';

export function createDeviceMediaServices(): MediaServices {
  return {
    audioPlayer: createDeviceAudioPlayer(),
    videoPlayer: createDeviceVideoPlayer(),
    probeStream,
    orientation: { lock: lockOrientation },
    screenReader: { isEnabled: () => AccessibilityInfo.isScreenReaderEnabled() },
  };
}
