jest.mock('expo-file-system', () => {
  const { cacheFiles } = require('../hardware');
  class File {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return cacheFiles().has(this.uri);
    }
    create = () => void cacheFiles().set(this.uri, new Uint8Array());
    write = (bytes) => void cacheFiles().set(this.uri, bytes);
    delete = () => void cacheFiles().delete(this.uri);
  }
  return { File, Paths: { cache: 'file:///cache' } };
});
