export const convertPathToUri = path => `file://${encodeURI(path)}`;

export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
