import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { crc32, createInflateRaw } from 'node:zlib';
import { fromBuffer, type Entry, type Options, type ZipFile } from 'yauzl';
import { isUrl, readFileOrUrl } from '../../../common/read-source';
import { GTFS_FEED_LIMITS } from './limits';

/** A zip's number for the usual compression method. */
const DEFLATE = 8;

interface FeedFile {
  path: string;
  size: number;
  open(): AsyncIterable<Buffer>;
}

/** A feed's files by name, such as `stops.txt`. */
export type FeedFiles = Map<string, FeedFile>;

/** Finds the feed in a folder, a zip or a URL: at its root, in one folder, or in one inner zip. */
export async function openFeed(
  source: string,
  innerZip?: string,
  headers?: Record<string, string>,
): Promise<FeedFiles> {
  const isFolder = !isUrl(source) && (await stat(source).catch(() => null))?.isDirectory();
  const limits = {
    maxBytes: GTFS_FEED_LIMITS.zipBytes,
    timeoutMs: GTFS_FEED_LIMITS.downloadMs,
    headers,
  };
  let files = isFolder
    ? await listFolder(source)
    : await listZip(await readFileOrUrl(source, limits));
  const zips = files.filter(({ path }) => /\.zip$/i.test(path));
  if (zips.length > 0 && (innerZip || feedFolders(files).length === 0)) {
    const chosen = chooseZip(zips, innerZip);
    checkSize(chosen, GTFS_FEED_LIMITS.zipBytes);
    files = await listZip(await buffer(chosen.open()));
  }

  const [folder, other] = feedFolders(files);
  if (folder === undefined) throw new Error('There is no GTFS feed here: stops.txt is missing.');
  if (other !== undefined && folder !== '.') {
    throw new Error(`There are feeds in both ${folder} and ${other}. Keep one.`);
  }
  const feedFiles = files.filter(
    ({ path }) => posix.dirname(path) === folder && path.endsWith('.txt'),
  );
  feedFiles.forEach((file) => checkSize(file, GTFS_FEED_LIMITS.fileBytes));
  return new Map(feedFiles.map((file) => [posix.basename(file.path), file]));
}

/** The folders that hold a feed, the root first. */
function feedFolders(files: FeedFile[]): string[] {
  return files
    .filter(({ path }) => posix.basename(path) === 'stops.txt')
    .map(({ path }) => posix.dirname(path))
    .sort((a, b) => Number(b === '.') - Number(a === '.'));
}

function chooseZip(zips: FeedFile[], name?: string): FeedFile {
  const matching = zips.filter(({ path }) => !name || [path, posix.basename(path)].includes(name));
  if (matching.length === 1) return matching[0]!;
  throw new Error(`Set GTFS_INNER_ZIP to one of: ${zips.map(({ path }) => path).join(', ')}.`);
}

function checkSize({ path, size }: FeedFile, maxBytes: number): void {
  if (size > maxBytes) throw new Error(`${path} is over the limit of ${maxBytes / 1e6} MB.`);
}

/** What macOS and version control add beside the real files. */
const isHiddenFile = (path: string): boolean => /(^|\/)(__MACOSX|\.[^/]+)(\/|$)/.test(path);

async function listFolder(root: string, inside = ''): Promise<FeedFile[]> {
  const files: FeedFile[] = [];
  for (const name of await readdir(join(root, inside))) {
    if (isHiddenFile(name)) continue;
    const path = posix.join(inside, name);
    const stats = await stat(join(root, path));
    const open = (): AsyncIterable<Buffer> => createReadStream(join(root, path));
    if (stats.isFile()) files.push({ path, size: stats.size, open });
    else if (stats.isDirectory() && !inside) files.push(...(await listFolder(root, path)));
  }
  return files;
}

async function listZip(bytes: Buffer): Promise<FeedFile[]> {
  const entries: Entry[] = [];
  let zip: ZipFile;
  try {
    zip = await promisify<Buffer, Options, ZipFile>(fromBuffer)(bytes, { lazyEntries: true });
    if (zip.entryCount > GTFS_FEED_LIMITS.entries)
      throw new Error(`over ${GTFS_FEED_LIMITS.entries} entries`);
    await new Promise((resolve, reject) => {
      zip.on('entry', (entry: Entry) => entries.push(entry) && zip.readEntry());
      zip.on('end', resolve).on('error', reject).readEntry();
    });
  } catch (cause) {
    throw new Error(`This is not a usable zip: ${(cause as Error).message}`, { cause });
  }
  return entries
    .filter(({ fileName }) => !isHiddenFile(fileName))
    .map((entry) => ({
      path: entry.fileName,
      size: entry.uncompressedSize,
      open: () => readZipEntry(zip, entry),
    }));
}

/** yauzl's own inflation works 16 kB at a time, which made a large feed a third slower to read. */
async function openZipEntry(zip: ZipFile, entry: Entry): Promise<AsyncIterable<Buffer>> {
  const open = promisify<Entry, object, Readable>(zip.openReadStream.bind(zip) as never);
  if (entry.compressionMethod !== DEFLATE) return open(entry, {});
  const compressed = await open(entry, { decodeFileData: false });
  // A failure reaches whoever reads the stream.
  return pipeline(compressed, createInflateRaw({ chunkSize: 2 ** 20 }), () => {});
}

/** Holds an entry to its stated size and checksum. */
async function* readZipEntry(zip: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  const { fileName, compressedSize, uncompressedSize } = entry;
  if (
    uncompressedSize >
    Math.max(GTFS_FEED_LIMITS.ratioFromBytes, compressedSize * GTFS_FEED_LIMITS.compressionRatio)
  ) {
    throw new Error(
      `${fileName} unpacks to over ${GTFS_FEED_LIMITS.compressionRatio} times its size.`,
    );
  }
  try {
    let [size, checksum] = [0, 0];
    for await (const chunk of await openZipEntry(zip, entry)) {
      if ((size += chunk.length) > uncompressedSize) throw new Error('it is larger than it says');
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error('its checksum is wrong');
  } catch (cause) {
    throw new Error(`${fileName} is damaged in the zip: ${(cause as Error).message}.`, { cause });
  }
}
