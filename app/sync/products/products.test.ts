import {generateSerial} from '@tailspan/core/products/serial';
import {firstValueFrom} from 'rxjs';
import {createPhoneFixture} from '../../../dev/headless-phone/phoneFixture';
import {fetchProducts, observeProducts} from '../../database/tables/products';
import {registerProduct} from './registerProduct';
import {removeProduct} from './removeProduct';

const fixture = createPhoneFixture();

const listProducts = (phone = fixture.phone) =>
  fetchProducts(phone.context.database);

test('a serial typed again, in another case, makes no second product', async () => {
  const [product] = await listProducts();

  await registerProduct(fixture.phone.context, product.serial.toLowerCase());
  await fixture.phone.waitUntilIdle();

  expect(await listProducts()).toEqual([product]);
});

test('a removal reaches a second phone', async () => {
  const secondPhone = await fixture.startPhone();
  const [product] = await listProducts(secondPhone);
  await removeProduct(fixture.phone.context, product.id);
  await fixture.phone.waitUntilIdle();

  await secondPhone.syncNow();

  expect(await listProducts(secondPhone)).toEqual([]);
});

test('a download does not restore a product whose removal is unsent', async () => {
  const {phone, api} = fixture;
  const [product] = await listProducts();
  api.store.putRecord(phone.context.accountId, 'product', product.id, product);
  phone.network.chooseFault = route => route.startsWith('DELETE') && 503;

  await removeProduct(phone.context, product.id);
  await phone.waitUntilIdle();

  expect(await listProducts()).toEqual([]);
});

test('a refused removal shows the product again, with the refusal', async () => {
  const {phone} = fixture;
  const [product] = await listProducts();
  phone.network.chooseFault = route => route.startsWith('DELETE') && 400;

  await removeProduct(phone.context, product.id);
  await phone.waitUntilIdle();

  expect(await listProducts()).toMatchObject([
    {id: product.id, refusal: {action: 'remove'}},
  ]);
});

describe('a serial that two offline phones have registered', () => {
  const serial = generateSerial('bar');

  const listShownProducts = async () => {
    const products = observeProducts(fixture.phone.context.database);
    return (await firstValueFrom(products)).filter(
      product => product.serial === serial,
    );
  };

  beforeEach(async () => {
    const phones = [await fixture.startPhone(), fixture.phone];
    for (const phone of phones) {
      phone.setOnline(false);
      await registerProduct(phone.context, serial);
    }
    for (const phone of phones) {
      phone.setOnline(true);
      await phone.waitUntilIdle();
    }
  });

  test('is shown once', async () => {
    expect(await listShownProducts()).toHaveLength(1);
  });

  test('is gone after one removal', async () => {
    const [product] = await listShownProducts();

    await removeProduct(fixture.phone.context, product.id);
    await fixture.phone.waitUntilIdle();

    expect(await listShownProducts()).toEqual([]);
  });
});
