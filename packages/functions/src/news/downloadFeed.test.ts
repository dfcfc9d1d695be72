import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';

import { startLocalServer } from '../../test/localServer';
import { downloadFeed } from './downloadFeed';

function serveBody(body, headers = {}, status = 200) {
  return startLocalServer((_request, response) => response.writeHead(status, headers).end(body));
}

describe('downloadFeed', () => {
  it.each([
    ['the XML declaration', Buffer.from('<?xml version="1.0" encoding="ISO-8859-1"?>Münze', 'latin1'), {}],
    ['the HTTP charset', Buffer.from('Münze', 'latin1'), { 'content-type': 'text/xml; charset=ISO-8859-1' }],
    ['the byte order mark', Buffer.from('\ufeffMünze', 'utf16le'), { 'content-type': 'text/xml; charset=utf-8' }],
    ['the UTF-8 default', Buffer.from('Münze'), {}],
  ])('decodes by %s', async (_name, body, headers) => {
    expect(await downloadFeed(await serveBody(body, headers))).toMatch(/Münze$/);
  });

  it('rejects an error status', async () => {
    await expect(downloadFeed(await serveBody('', {}, 503))).rejects.toThrow('status 503');
  });

  it('rejects a body that exceeds maxBytes once decompressed', async () => {
    const url = await serveBody(gzipSync('x'.repeat(5000)), { 'content-encoding': 'gzip' });
    await expect(downloadFeed(url, { timeoutMs: 5000, maxBytes: 1000 })).rejects.toThrow('exceeds maxBytes');
  });

  it('rejects a body that stalls beyond timeoutMs', async () => {
    const url = await startLocalServer((_request, response) => response.write('<rss>'));
    await expect(downloadFeed(url, { timeoutMs: 100, maxBytes: 1000 })).rejects.toThrow(/timeout|abort/i);
  });
});
