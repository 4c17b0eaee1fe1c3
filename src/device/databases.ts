import { openDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '@/core/database/connection';
import { claimDatabase } from './claim-database';

export const databases: Databases = {
  async open() {
    await claimDatabase();
    const database = await openDatabaseAsync('contact-reminder.db');
    return {
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      exec: (script) => database.execAsync(script),
      close: () => database.closeAsync(),
    };
  },
};
