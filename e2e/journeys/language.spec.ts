import {expect, test} from '../support/fixtures';
import {openSettingsPage} from '../support/settingsSteps';
import {clickButton, navigateBack} from '../support/steps';

test('switching to Spanish translates screens, species and weather, also after a restart', async ({
  angler,
  openPhone,
}) => {
  const {id} = await angler.uploadCatch({lat: 45, lon: -93});
  await angler.api.post(`/catches/${id}/weather`);
  const phone = await openPhone({angler});
  const {page} = phone;

  await openSettingsPage(page, 'Language');
  await page.getByRole('radio', {name: 'Español'}).click();
  await navigateBack(page);

  await expect(page.getByRole('tab', {name: 'Diario'})).toBeVisible();
  await expect(page.getByTestId('catch-tile')).toContainText('Lobina negra');
  await phone.restartApp();
  await page.getByTestId('catch-tile').click();
  await expect(page.getByTestId('catch-length')).toContainText('50,0 cm');
  await expect(page.getByText('Parcialmente nublado')).toBeVisible();
});

test('a Spanish phone finds a species by its Spanish or English name', async ({
  angler,
  openPhone,
}) => {
  await angler.uploadCatch();
  const {page} = await openPhone({angler, locale: 'es-MX'});
  await page.getByTestId('catch-tile').click();
  await clickButton(page, 'Cambiar especie');

  for (const [searchText, expectedName] of [
    ['arcoiris', 'Trucha arcoíris'],
    ['walleye', 'Lucioperca americana'],
  ]) {
    await page.getByLabel('Buscar especies').fill(searchText);
    await expect(
      page.getByRole('radio', {name: expectedName}),
    ).toBeInViewport();
  }
});
