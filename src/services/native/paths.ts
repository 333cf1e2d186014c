const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new TypeError(`uri must start with ${FILE_SCHEME}, received ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
