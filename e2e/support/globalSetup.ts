import {startPreview} from './preview';

export default async function setUpPreview() {
  const preview = await startPreview();
  // Workers inherit the environment.
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
