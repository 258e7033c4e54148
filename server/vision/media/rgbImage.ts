import sharp, {type Sharp} from 'sharp';
import type {RgbImage} from '../types';

export const fromRgbImage = ({data, width, height}: RgbImage): Sharp =>
  sharp(data, {raw: {width, height, channels: 3}});

export const toRgbImage = async (pipeline: Sharp): Promise<RgbImage> => {
  const {data, info} = await pipeline
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {data, width: info.width, height: info.height};
};
