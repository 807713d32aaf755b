import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { Request, Response } from 'express';

import { computeSha256 } from '@/server/hashing';

/** A response body that is compressed and hashed once, and sent many times. */
export interface EncodedBody {
  bytes: Buffer;
  gzipBytes: Buffer;
  etag: string;
}

export async function encodeBody(bytes: Buffer): Promise<EncodedBody> {
  // Weak, because both encodings share it.
  const etag = `W/"${computeSha256(bytes).toString('base64url')}"`;
  return { bytes, gzipBytes: await promisify(gzip)(bytes), etag };
}

export function encodeJson(value: unknown): Promise<EncodedBody> {
  return encodeBody(Buffer.from(JSON.stringify(value)));
}

/** The caller sets Content-Type and Cache-Control. */
export function sendEncodedBody(request: Request, response: Response, body: EncodedBody): void {
  response.set('ETag', body.etag).vary('Accept-Encoding');
  // Not `request.fresh`, which is false under the Cache-Control: no-cache that fetch() adds to If-None-Match.
  if (request.headers['if-none-match']?.includes(body.etag)) {
    // Unlike end(), send() removes Content-Type from a 304.
    response.status(304).send();
  } else if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(body.gzipBytes);
  } else {
    response.send(body.bytes);
  }
}

export function sendEncodedJson(request: Request, response: Response, body: EncodedBody): void {
  sendEncodedBody(request, response.type('json').set('Cache-Control', 'private, no-cache'), body);
}
