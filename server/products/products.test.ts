import {randomUUID} from 'node:crypto';
import {getBarPdfPath} from '@tailspan/core/products/product';
import {generateSerial} from '@tailspan/core/products/serial';
import {type DevServer, startDevServer} from '../../dev/server/devServer';
import {signInAngler, type TestAngler} from '../../dev/server/testAngler';

let server: DevServer;
let angler: TestAngler;

beforeAll(async () => {
  server = await startDevServer();
  angler = await signInAngler(server);
});

afterAll(() => server.stop());

const listProductIds = async () =>
  (await angler.api.get('/products')).data.map(product => product.id);

test('a serial, as typed, gives the marker’s size', async () => {
  const serial = generateSerial('ball67');
  const {data} = await angler.api.post('/products', {
    id: randomUUID(),
    type: 'ball',
    serial: ` ${serial.toLowerCase().replaceAll('-', ' ')}`,
  });
  expect(data).toMatchObject({serial, model: 'ball67', knownSizeMm: 67});
});

test('an invalid serial is refused by field', async () => {
  const {data} = await angler.api.post('/products', {
    id: randomUUID(),
    type: 'ball',
    serial: 'B40-123',
  });
  expect(data.fieldErrors).toEqual({serial: 'invalid_serial'});
});

test('a repeated registration returns the existing product', async () => {
  const product = await angler.registerProduct();
  expect((await angler.api.post('/products', product)).data).toEqual(product);
});

test('a repeated registration does not restore a removed product', async () => {
  const product = await angler.registerProduct();
  await angler.api.delete(`/products/${product.id}`);
  await angler.api.post('/products', product);
  expect(await listProductIds()).not.toContain(product.id);
});

test('a removed product still measures a late upload', async () => {
  const product = await angler.registerProduct('bar');
  await angler.api.delete(`/products/${product.id}`);
  expect(await angler.uploadCatch({productId: product.id})).toMatchObject({
    status: 'measured',
    markerSizeMm: 250,
  });
});

test('another angler’s product cannot be used', async () => {
  const {id: productId} = await angler.registerProduct();
  const otherAngler = await signInAngler(server);
  expect((await otherAngler.postCatch({productId})).data.code).toBe(
    'product_not_found',
  );
});

test('the bar’s PDF needs no session', async () => {
  const response = await fetch(
    server.url + getBarPdfPath(generateSerial('bar')),
  );
  expect(await response.text()).toMatch(/^%PDF-/);
});
