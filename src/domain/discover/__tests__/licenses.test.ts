import { dependencies } from '../../../../package.json';
import licenses from '../licenses.json';

describe('the list that scripts/renderLicenses.ts writes', () => {
  it('has every dependency', () => {
    expect(Object.keys(licenses)).toEqual(Object.keys(dependencies));
  });

  it('has a copyright line for each package', () => {
    expect(Object.entries(licenses).filter(([, notice]) => !notice.includes('©'))).toEqual([]);
  });
});
