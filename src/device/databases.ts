import { openDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '@/core/database/connection';

export const databases: Databases = {
  async open() {
    const database = await openDatabaseAsync('contact-reminder.db');
    return {
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      exec: (script) => database.execAsync(script),
      close: () => database.closeAsync(),
    };
  },
};
