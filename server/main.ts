import {createMeasurer} from './createMeasurer';
import {runServerProcess} from './runServerProcess';

runServerProcess(createMeasurer);
