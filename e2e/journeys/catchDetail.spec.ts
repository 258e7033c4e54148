import type {Page} from '@playwright/test';
import type {UploadOptions} from '../../dev/server/testAngler';
import {expect, test as base} from '../support/fixtures';
import {clickButton, clickDialogButton, navigateBack} from '../support/steps';

interface OpenedCatch {
  page: Page;
  getServerCatch: () => Promise<unknown>;
}

const test = base.extend<{
  openCatch: (upload?: UploadOptions) => Promise<OpenedCatch>;
}>({
  openCatch: ({angler, openPhone}, provide) =>
    provide(async upload => {
      await angler.api.patch('/account', {units: 'imperial'});
      const {id} = await angler.uploadCatch(upload);
      const {page} = await openPhone({angler});
      await page.getByTestId('catch-tile').click();
      return {
        page,
        getServerCatch: async () =>
          (await angler.api.get(`/catches/${id}`)).data,
      };
    }),
});

const typeNotes = async (page: Page, notes: string) => {
  await clickButton(page, 'Edit notes');
  await page.getByRole('textbox', {name: 'Notes'}).fill(notes);
};

const getPictureScale = async (page: Page) => {
  const box = await page
    .getByRole('img', {name: 'Picture of the catch'})
    .boundingBox();
  return box!.width / page.viewportSize()!.width;
};

test('a species found by search replaces the suggested one', async ({
  openCatch,
}) => {
  const {page, getServerCatch} = await openCatch();

  await clickButton(page, 'Edit species');
  await page.getByRole('textbox', {name: 'Search species'}).fill('esox luc');
  await page.getByRole('radio', {name: 'Northern pike'}).click();
  await navigateBack(page);

  await expect(page.getByTestId('catch-tile')).toContainText('Northern pike');
  await expect
    .poll(getServerCatch)
    .toMatchObject({speciesCode: 'northern-pike', speciesEditedByUser: true});
});

test('a catch that needs a species says so until one is chosen', async ({
  openCatch,
}) => {
  const {page} = await openCatch({result: {confidence: 0.45}});
  await expect(page.getByTestId('catch-tile')).toContainText('Needs species');

  await page.getByRole('radio', {name: 'Spotted bass'}).click();

  await expect(page.getByRole('heading', {name: 'Spotted bass'})).toBeVisible();
  await expect(page.getByTestId('catch-tile')).not.toContainText(
    'Needs species',
  );
});

test('edited notes are shown and synced', async ({openCatch}) => {
  const {page, getServerCatch} = await openCatch();

  await typeNotes(page, 'Under the <old> bridge');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', {name: 'Edit notes'})).toBeVisible();
  await expect(page.getByText('Under the <old> bridge')).toBeVisible();
  await expect
    .poll(getServerCatch)
    .toMatchObject({notes: 'Under the <old> bridge'});
});

test('going back from unsaved notes asks first', async ({openCatch}) => {
  const {page} = await openCatch();
  await typeNotes(page, 'Took a frog');

  await navigateBack(page);
  await clickButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', {name: 'Notes'})).toHaveValue(
    'Took a frog',
  );
});

test('the weather of a late upload can be looked up', async ({openCatch}) => {
  const {page} = await openCatch({
    capturedAt: '2026-06-01T12:00:00Z',
    lat: 45,
    lon: -93,
  });

  await clickButton(page, 'Look up weather');

  await expect(page.getByText(/\d °F · /)).toBeVisible();
});

test('a failed weather lookup says so', async ({openCatch, server}) => {
  server.weather.behavior = 'fail';
  const {page} = await openCatch({
    capturedAt: '2026-06-02T12:00:00Z',
    lat: 46,
    lon: -93,
  });

  await clickButton(page, 'Look up weather');

  await expect(
    page.getByText('The weather isn’t available right now'),
  ).toBeVisible();
});

test('the weight of the smallest valid fish is not shown as zero', async ({
  openCatch,
}) => {
  const {page} = await openCatch({result: {lengthMm: 50, depthMm: 8}});

  await expect(page.getByTestId('catch-weight')).toContainText('under 0.1 oz');
});

test('a pinch zooms the picture', async ({openCatch}) => {
  const {page} = await openCatch();
  await expect(page.getByTestId('measurement-overlay')).toBeVisible();
  const devTools = await page.context().newCDPSession(page);
  const getTouchPoints = (spread: number) => [
    {x: 195 - spread, y: 220, id: 0},
    {x: 195 + spread, y: 220, id: 1},
  ];

  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(20),
  });
  for (let spread = 30; spread <= 150; spread += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(spread),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });

  await expect.poll(() => getPictureScale(page)).toBeGreaterThan(1.5);
});

test('the zoom button zooms without a gesture', async ({openCatch}) => {
  const {page} = await openCatch();

  await clickButton(page, 'Zoom in');

  await expect.poll(() => getPictureScale(page)).toBeGreaterThan(2);
});

test('a cancelled deletion keeps the catch', async ({openCatch}) => {
  const {page} = await openCatch();

  await clickButton(page, 'Delete');
  await clickButton(page, 'Cancel');
  await navigateBack(page);

  await expect(page.getByTestId('catch-tile')).toBeVisible();
});

test('a deleted catch leaves the Journal and the server', async ({
  openCatch,
}) => {
  const {page, getServerCatch} = await openCatch();

  await clickButton(page, 'Delete');
  await clickDialogButton(page, 'Delete');

  await expect(page.getByText('No catches yet')).toBeVisible();
  await expect.poll(getServerCatch).toMatchObject({code: 'catch_deleted'});
});

test('a crashed screen offers a way back', async ({
  angler,
  openPhone,
  server,
}) => {
  const {id} = await angler.uploadCatch();
  // Geometry without lines makes the overlay throw while it renders.
  await server.dataSource.query(
    `UPDATE catches SET overlay_geometry = '{"width": 4, "height": 3}' WHERE id = $1`,
    [id],
  );
  const {page, errors} = await openPhone({angler});
  await page.getByTestId('catch-tile').click();
  await expect(page.getByText('This screen stopped working')).toBeVisible();

  await page.getByText('Go back').click();

  await expect(page.getByTestId('catch-tile')).toBeVisible();
  // The fixture fails a test that leaves errors behind.
  errors.length = 0;
});
