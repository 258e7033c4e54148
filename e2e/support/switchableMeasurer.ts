import {
  CannedMeasurer,
  type CannedResult,
} from '../../dev/server/cannedMeasurer';
import type {Measurer, MeasureRequest} from '../../server/vision/measurer';
import {createMeasurerPool} from '../../server/vision/measurerPool';

/** Lets each test choose between a canned result and the real pipeline on one server. */
export class SwitchableMeasurer implements Measurer {
  result: CannedResult | 'real' = {};
  private realMeasurer?: Measurer;

  measure(request: MeasureRequest) {
    if (this.result !== 'real') {
      return new CannedMeasurer(this.result).measure(request);
    }
    this.realMeasurer ??= createMeasurerPool({
      workerCount: 1,
      threadCount: 1,
    });
    return this.realMeasurer.measure(request);
  }

  async close() {
    await this.realMeasurer?.close();
  }
}
