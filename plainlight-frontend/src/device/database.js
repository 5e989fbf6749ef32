import { openDatabaseAsync } from 'expo-sqlite';

export function openDatabase() {
    return openDatabaseAsync('plainlight.db');
}
