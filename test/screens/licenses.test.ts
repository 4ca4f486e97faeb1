import licenses from '../../assets/licenses.json';
import {dependencies} from '../../package.json';

// `npm run generate:licenses` updates the file after a dependency changes.
it('lists every runtime dependency at its installed version', () => {
  const versionsByName = Object.fromEntries(
    licenses.libraries.map(({name, version}) => [name, version]),
  );

  expect(versionsByName).toMatchObject(dependencies);
});
