// Rewrites pictures/: node -r @swc-node/register dev/demo/writeDemoPictures.ts
import sharp from 'sharp';
import {renderSample} from '../samples/renderSample';
import {ALL_DEMO_CATCHES, getDemoPicturePath} from './demoCatches';

const PICTURE_WIDTH_PX = 1440;

const writeDemoPictures = async (): Promise<void> => {
  for (const demoCatch of ALL_DEMO_CATCHES) {
    await sharp(await renderSample(demoCatch))
      .resize(PICTURE_WIDTH_PX)
      .jpeg({quality: 80, mozjpeg: true})
      .toFile(getDemoPicturePath(demoCatch));
  }
};

writeDemoPictures();
