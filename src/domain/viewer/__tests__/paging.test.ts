import { getRestingPage, resistOverscroll } from '../paging';

const RANGE = { first: 0, last: 5 };

describe('getRestingPage', () => {
  it('advances when the finger stops past halfway', () => {
    expect(getRestingPage(2.6, 0, RANGE)).toBe(3);
  });

  it('returns when the finger stops short of halfway', () => {
    expect(getRestingPage(2.4, 0, RANGE)).toBe(2);
  });

  it('advances one page on a flick, however fast', () => {
    expect(getRestingPage(2.1, 20, RANGE)).toBe(3);
  });

  it('returns on a flick backwards', () => {
    expect(getRestingPage(2.8, -2, RANGE)).toBe(2);
  });

  it('stays on the last page', () => {
    expect(getRestingPage(5.2, 3, RANGE)).toBe(5);
  });
});

describe('resistOverscroll', () => {
  it('follows the finger inside the range', () => {
    expect(resistOverscroll(2.5, RANGE)).toBe(2.5);
  });

  it('slows a drag before the first page', () => {
    expect(resistOverscroll(-1, RANGE)).toBe(-0.3);
  });
});
