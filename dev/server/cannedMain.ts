import {runServerProcess} from '../../server/runServerProcess';
import {CannedMeasurer} from './cannedMeasurer';

// The server's entry point with a canned measurer; the argument is its default result as JSON.
runServerProcess(() => new CannedMeasurer(JSON.parse(process.argv[2] ?? '{}')));
