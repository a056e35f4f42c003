export const convertPathToUri = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const convertUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));
