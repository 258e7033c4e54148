const {TestEnvironment} = require('jest-environment-node');

// onnxruntime checks tensors with instanceof, so tests need the host realm's typed arrays.
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    Object.assign(this.global, {
      Float32Array,
      BigInt64Array: global.BigInt64Array,
    });
  }
};
