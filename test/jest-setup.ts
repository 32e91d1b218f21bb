import { deleteTestDatabases } from './support/test-sqlite';

// TinyBase's persister imports this native package, but calls it only for auto-load.
jest.mock('expo-sqlite', () => ({}));

afterAll(deleteTestDatabases);
