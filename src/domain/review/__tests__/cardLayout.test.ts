import { getCardSize } from '../cardLayout';

describe('getCardSize', () => {
  const bounds = { width: 300, height: 500 };

  it('limits a landscape photo by the width', () => {
    expect(getCardSize({ width: 1200, height: 800 }, bounds)).toEqual({ width: 300, height: 200 });
  });

  it('limits a tall screenshot by the height', () => {
    expect(getCardSize({ width: 1000, height: 2000 }, bounds)).toEqual({ width: 250, height: 500 });
  });

  it('gives an asset without dimensions a square', () => {
    expect(getCardSize({ width: 0, height: 0 }, bounds)).toEqual({ width: 300, height: 300 });
  });
});
