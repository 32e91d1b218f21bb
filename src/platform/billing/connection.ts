import { initConnection } from 'expo-iap';

/**
 * Call before every store operation. initConnection returns immediately while connected, and
 * reconnects after a failed attempt or a dropped connection.
 */
export async function connectToStore(): Promise<void> {
  const isConnected = await initConnection();
  if (!isConnected) throw new Error('initConnection returned false.');
}
