import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Request, Response } from 'express';

import { computeSha256 } from '@/server/hashing';

/** A JSON response body that is serialized, compressed and hashed once, and sent many times. */
export interface EncodedJson {
  bytes: Buffer;
  gzipBytes: Buffer;
  etag: string;
}

export async function encodeJson(value: unknown): Promise<EncodedJson> {
  const bytes = Buffer.from(JSON.stringify(value));
  // Weak, because both encodings share it.
  const etag = `W/"${computeSha256(bytes).toString('base64url')}"`;
  return { bytes, gzipBytes: await promisify(gzip)(bytes), etag };
}

export function sendEncodedJson(request: Request, response: Response, body: EncodedJson): void {
  response.set({ ETag: body.etag, 'Cache-Control': 'private, no-cache' }).vary('Accept-Encoding');
  // Not `request.fresh`, which is false under the Cache-Control: no-cache that fetch() adds to If-None-Match.
  if (request.headers['if-none-match']?.includes(body.etag)) {
    response.status(304).end();
  } else if (request.acceptsEncodings('gzip')) {
    response.type('json').set('Content-Encoding', 'gzip').send(body.gzipBytes);
  } else {
    response.type('json').send(body.bytes);
  }
}
