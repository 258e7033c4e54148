import type {AccountResources} from '../../session/accountContext';

const BASE_NAMES = {
  /** The camera's full-size photo, kept until `picture` is stored. */
  capture: 'capture.jpg',
  picture: 'picture.jpg',
  thumbnail: 'thumbnail.jpg',
  video: 'video.mp4',
};

export type CatchFileKind = keyof typeof BASE_NAMES;

const getCatchDirectory = ({directory}: AccountResources, catchId: string) =>
  `${directory}/catches/${catchId}`;

export const getCatchFileName = (
  resources: AccountResources,
  catchId: string,
  kind: CatchFileKind,
): string => `${getCatchDirectory(resources, catchId)}/${BASE_NAMES[kind]}`;

export const deleteCatchFiles = (
  resources: AccountResources,
  catchId: string,
): Promise<void> =>
  resources.device.files.deletePath(getCatchDirectory(resources, catchId));
