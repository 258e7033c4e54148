import type {Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type CameraMode = 'photo' | 'video';

/** Captures resolve to temporary URIs. Pass one to `Files.importFile` to keep it. */
export interface CameraHandle {
  /** Takes a JPEG. */
  takePhoto(): Promise<string>;
  /** Records a silent MP4. Resolves after `stopRecording` or at the duration limit. */
  recordVideo(): Promise<string>;
  stopRecording(): Promise<void>;
}

/** Mount the view only after the camera permission is granted. */
export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  mode: CameraMode;
  /** False releases the camera, for a hidden screen or a backgrounded app. */
  isActive: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called when the camera has started and can capture. */
  onReady?: () => void;
  /** Called when the camera is missing or fails to start. */
  onError?: (error: Error) => void;
}
