import {dependencies} from '../../../../package.json';
import licenses from './licenses.json';

it('lists every runtime dependency (update it with npm run generate:licenses)', () => {
  expect(licenses.map(notice => notice.name)).toEqual(
    Object.keys(dependencies),
  );
});
