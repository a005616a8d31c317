import { Platform } from 'react-native';

import { openDeviceDatabase } from '../openDeviceDatabase';

const mockConnection = { execAsync: jest.fn() };
const mockExcludeDirectory = jest.fn();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: async () => mockConnection,
}));
jest.mock('@modules/backup-exclusion', () => ({
  get BackupExclusion() {
    return mockIsIos ? { excludeDirectory: mockExcludeDirectory } : null;
  },
}));

const mockIsIos = Platform.OS === 'ios';

beforeEach(() => jest.clearAllMocks());

it("returns expo-sqlite's connection", async () => {
  expect(await openDeviceDatabase()).toBe(mockConnection);
});

it('locks the database exclusively', async () => {
  await openDeviceDatabase();
  expect(mockConnection.execAsync).toHaveBeenCalledWith('PRAGMA locking_mode = EXCLUSIVE');
});

it('excludes the database directory from backups on iOS only', async () => {
  await openDeviceDatabase();
  expect(mockExcludeDirectory.mock.calls).toEqual(mockIsIos ? [['/Documents/SQLite']] : []);
});
