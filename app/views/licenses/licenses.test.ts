import corePackage from '@tailspan/core/package.json';
import licenses from '../../assets/licenses.json';
import appPackage from '../../package.json';

// If this fails, run dev/licenses/writeLicenses.ts as docs/accounts.md describes.
test('About names the licence of every dependency of the app', () => {
  const listedNames = licenses
    .filter(({license}) => license)
    .map(({name}) => name);
  const dependencyNames = Object.keys({
    ...appPackage.dependencies,
    ...corePackage.dependencies,
  });

  expect(dependencyNames.filter(name => !listedNames.includes(name))).toEqual([
    corePackage.name,
  ]);
});
