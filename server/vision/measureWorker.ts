// The entry point of a child process of createMeasurerPool. Its argument is the inference thread count.
import {loadVisionModels} from './loadVisionModels';
import {measureMedia} from './measureMedia';
import {serveMeasureRequests} from './serveMeasureRequests';

serveMeasureRequests(async () => {
  const models = await loadVisionModels({threadCount: Number(process.argv[2])});
  return request => measureMedia(models, request);
});
