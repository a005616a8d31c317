import { listLicenses } from '../license';

describe('listLicenses', () => {
  const mitLicense = listLicenses().find(({ id }) => id === 'MIT');

  it('starts the terms after the template’s title and example holder', () => {
    expect(mitLicense?.paragraphs[0]).toMatch(/^Permission is hereby granted/);
  });

  it('joins the lines of a paragraph, so that it wraps to the screen', () => {
    expect(mitLicense?.paragraphs[0]).toContain('this software and associated documentation');
  });
});
