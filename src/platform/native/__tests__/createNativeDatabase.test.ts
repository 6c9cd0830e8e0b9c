import { open } from 'react-native-nitro-sqlite';
import { createNativeDatabase } from '../createNativeDatabase';
import { nativeFileSystem } from '../nativeFileSystem';

const mockTransaction = { executeAsync: jest.fn(async () => ({ rows: { _array: [{ id: 2 }] } })) };
const mockConnection = {
  executeAsync: jest.fn(async () => ({ rows: { _array: [{ id: 1 }] } })),
  transaction: jest.fn(work => work(mockTransaction)),
};
let mockHasNativeConnection = false;

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/app/Documents' }));
jest.mock('react-native-nitro-sqlite', () => ({
  open: jest.fn(() => {
    if (mockHasNativeConnection) {
      throw new Error('Database crestline.sqlite is already open');
    }
    mockHasNativeConnection = true;
    return mockConnection;
  }),
  NitroSQLite: {
    native: {
      close() {
        if (!mockHasNativeConnection) {
          throw new Error('crestline.sqlite is not open');
        }
        mockHasNativeConnection = false;
      },
    },
  },
}));

async function openDatabase() {
  const database = createNativeDatabase();
  await database.open();
  return database;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockHasNativeConnection = false;
});

it('opens the file inside dataDirectory', async () => {
  await openDatabase();
  const [{ location }] = jest.mocked(open).mock.calls[0];
  expect(`/app/Documents/${location}`).toBe(nativeFileSystem.dataDirectory);
});

it('keeps temporary storage in memory, because Android 12 has no directory for it', async () => {
  await openDatabase();
  expect(mockConnection.executeAsync).toHaveBeenCalledWith('PRAGMA temp_store = MEMORY', undefined);
});

it('opens one connection when open is called twice', async () => {
  const database = await openDatabase();
  await database.open();
  expect(open).toHaveBeenCalledTimes(1);
});

it('opens after a JavaScript reload, which leaves the native connection open', async () => {
  await openDatabase();
  const reloadedDatabase = await openDatabase();
  expect(await reloadedDatabase.execute('SELECT 1')).toEqual([{ id: 1 }]);
});

it('can retry after a failed open', async () => {
  jest.mocked(open).mockImplementationOnce(() => {
    throw new Error('disk I/O error');
  });
  const database = createNativeDatabase();
  await expect(database.open()).rejects.toThrow('disk I/O error');
  await database.open();
  expect(await database.execute('SELECT 1')).toEqual([{ id: 1 }]);
});

it('rejects a statement before open', async () => {
  await expect(createNativeDatabase().execute('SELECT 1')).rejects.toThrow('before open()');
});

it('passes the parameters of a statement', async () => {
  const database = await openDatabase();
  await database.execute('SELECT ?', ['text']);
  expect(mockConnection.executeAsync).toHaveBeenCalledWith('SELECT ?', ['text']);
});

it('runs the statements of a transaction on it, because the connection would deadlock', async () => {
  const database = await openDatabase();
  const rows = await database.transaction(transaction => transaction.execute('SELECT ?', [2]));
  expect(rows).toEqual([{ id: 2 }]);
  expect(mockTransaction.executeAsync).toHaveBeenCalledWith('SELECT ?', [2]);
  expect(mockConnection.executeAsync).not.toHaveBeenCalledWith('SELECT ?', [2]);
});
