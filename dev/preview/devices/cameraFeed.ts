const H264_MIME_TYPE = 'video/mp4;codecs=avc1';
const JPEG_QUALITY = 0.95;
const FRAME_INTERVAL_MS = 100;

export interface Recording {
  /** Ends the recording and resolves to its MP4. */
  finish(): Promise<Blob>;
}

/** What the simulated camera sees: a picture, a video file or the webcam. */
export interface CameraFeed {
  element: HTMLImageElement | HTMLVideoElement;
  takePhoto(): Promise<Blob>;
  startRecording(): Recording;
  close(): void;
}

const captureVideoFrame = (video: HTMLVideoElement) => {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
};

const recordStream = (stream: MediaStream): Recording => {
  const recorder = new MediaRecorder(stream, {mimeType: H264_MIME_TYPE});
  const video = new Promise<Blob>(resolve => {
    recorder.ondataavailable = event => resolve(event.data);
  });
  recorder.start();
  return {
    finish: () => {
      recorder.stop();
      return video;
    },
  };
};

const recordImage = (image: HTMLImageElement): Recording => {
  const canvas = document.createElement('canvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  const context = canvas.getContext('2d')!;
  const recording = recordStream(canvas.captureStream());
  // A canvas stream emits a frame only when the canvas is drawn on.
  const drawFrame = () => context.drawImage(image, 0, 0);
  drawFrame();
  const timer = setInterval(drawFrame, FRAME_INTERVAL_MS);
  return {
    finish: () => {
      clearInterval(timer);
      return recording.finish();
    },
  };
};

const playVideo = async (source: {src: string} | {srcObject: MediaStream}) => {
  const video = Object.assign(document.createElement('video'), source, {
    muted: true,
    loop: true,
    playsInline: true,
  });
  await video.play();
  return video;
};

const createImageFeed = async (file: Blob): Promise<CameraFeed> => {
  const image = new Image();
  image.alt = '';
  image.src = URL.createObjectURL(file);
  await image.decode();
  return {
    element: image,
    takePhoto: async () => file,
    startRecording: () => recordImage(image),
    close: () => URL.revokeObjectURL(image.src),
  };
};

const createVideoFileFeed = async (file: Blob): Promise<CameraFeed> => {
  const video = await playVideo({src: URL.createObjectURL(file)});
  return {
    element: video,
    takePhoto: () => captureVideoFrame(video),
    startRecording: () => ({finish: async () => file}),
    close: () => URL.revokeObjectURL(video.src),
  };
};

const createWebcamFeed = async (stream: MediaStream): Promise<CameraFeed> => {
  const video = await playVideo({srcObject: stream});
  return {
    element: video,
    takePhoto: () => captureVideoFrame(video),
    startRecording: () => recordStream(stream),
    close: () => stream.getTracks().forEach(track => track.stop()),
  };
};

export const createCameraFeed = (source: Blob | MediaStream) => {
  if (source instanceof MediaStream) {
    return createWebcamFeed(source);
  }
  return source.type.startsWith('video/')
    ? createVideoFileFeed(source)
    : createImageFeed(source);
};
