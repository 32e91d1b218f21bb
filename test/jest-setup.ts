// TinyBase's persister imports expo-sqlite, which requires this native module at import time.
globalThis.expo.modules.ExpoSQLite = {};
