import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { runInContext } from 'node:vm';
import initSqlJs from 'sql.js';
import brand from '../../brand.json';
import { standInModule } from './stand-in-module';

/** Modules that this app does not link, and that libraries look for. */
const ABSENT = /^(ExpoGo|ExpoUpdates|EXDev|ExpoDev|ExpoObserve|ExpoHead)/;

class EventEmitter {
  addListener = () => ({ remove() {} });
}

function aesModule(toAppBytes) {
  class EncryptionKey {
    static import = async (key) => ({ key, bytes: async () => toAppBytes(key) });
    static generate = () => EncryptionKey.import(randomBytes(32));
    size = 256;
  }
  class SealedData {
    static fromCombined = (bytes) => ({ bytes, combined: async () => toAppBytes(bytes) });
    ivSize = 12;
  }
  const label = ({ additionalData }) => Buffer.from(additionalData, 'base64');
  return {
    EncryptionKey,
    SealedData,
    async encryptAsync(plain, { key }, options) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(label(options));
      return SealedData.fromCombined(
        Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
      );
    },
    async decryptAsync({ bytes }, { key }, options) {
      const cipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12));
      cipher.setAAD(label(options)).setAuthTag(bytes.subarray(-16));
      return toAppBytes(Buffer.concat([cipher.update(bytes.subarray(12, -16)), cipher.final()]));
    },
  };
}

async function sqliteModule(toAppBytes) {
  const database = new (await initSqlJs()).Database();
  const toAppValue = (value) => (ArrayBuffer.isView(value) ? toAppBytes(value) : value);
  class NativeDatabase {
    initAsync = async () => {};
    execAsync = async (sql) => void database.exec(sql);
    prepareAsync = async (statement, sql) => Object.assign(statement, { sql });
  }
  class NativeStatement {
    async runAsync(_database, values, blobs) {
      const [result] = database.exec(this.sql, Object.values({ ...values, ...blobs }));
      this.columns = result?.columns ?? [];
      this.rows = result?.values.map((row) => row.map(toAppValue)) ?? [];
      return { firstRowValues: this.rows.shift() ?? [] };
    }
    getAllAsync = async () => this.rows;
    getColumnNamesAsync = async () => this.columns;
    finalizeAsync = async () => {};
  }
  return { defaultDatabaseDirectory: '/SQLite', NativeDatabase, NativeStatement };
}

/** The `expo` global, which holds Expo's native modules. */
export async function expoGlobal(phone) {
  const toAppBytes = runInContext('(bytes) => Uint8Array.from(bytes)', phone.global);
  const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  const fonts = [];
  class FileSystemEntry {
    exists = false;
    validatePath() {}
  }
  const known = {
    ExpoAsset: { downloadAsync: async (url) => url },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: aesModule(toAppBytes),
    ExpoFetchModule: { NativeRequest: EventEmitter, NativeResponse: EventEmitter },
    ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async (name) => fonts.push(name) },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US' }],
      getCalendars: () => [{ uses24hourClock: false }],
    },
    ExpoLocation: { getForegroundPermissionsAsync: granted },
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: {
        scheme: brand.scheme,
        extra: { googleMaps: { [phone.platform]: phone.googleMaps } },
      },
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: granted },
    ExpoNotificationScheduler: { getAllScheduledNotificationsAsync: async () => [] },
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void phone.keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
    },
    ExpoSQLite: await sqliteModule(toAppBytes),
    FileSystem: {
      cacheDirectory: 'file:///cache/',
      FileSystemFile: FileSystemEntry,
      FileSystemDirectory: FileSystemEntry,
    },
  };
  const modules = new Proxy(
    {},
    {
      get: (made, name) =>
        ABSENT.test(name)
          ? undefined
          : (made[name] ??= standInModule({ ...new EventEmitter(), ...known[name] })),
    },
  );
  return {
    modules,
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}
