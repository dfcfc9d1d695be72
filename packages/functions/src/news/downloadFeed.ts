import { SECOND_MS } from '@fineweight/core/common/time';

export interface DownloadLimits {
  /** Covers the whole response, including its body. */
  timeoutMs: number;
  /** Counted after decompression. */
  maxBytes: number;
}

const DEFAULT_LIMITS: DownloadLimits = { timeoutMs: 15 * SECOND_MS, maxBytes: 3_000_000 };

const REQUEST_HEADERS = {
  accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
  'user-agent': 'Fineweight/1.0 (feed reader)',
};

const ENCODINGS_BY_BYTE_ORDER_MARK = { efbbbf: 'utf-8', fffe: 'utf-16le', feff: 'utf-16be' };

/** XML's order of precedence: the byte order mark, the HTTP charset, the XML declaration, then UTF-8. */
function detectEncoding(bytes: Buffer, contentType: string): string {
  const leadingHex = bytes.toString('hex', 0, 3);
  return (
    Object.entries(ENCODINGS_BY_BYTE_ORDER_MARK).find(([mark]) => leadingHex.startsWith(mark))?.[1] ??
    /charset=["']?([\w-]+)/i.exec(contentType)?.[1] ??
    /^\s*<\?xml[^>]+encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 200))?.[1] ??
    'utf-8'
  );
}

/** Returns the feed's text. It rejects on an error status, an unknown encoding or an exceeded limit. */
export async function downloadFeed(url: string, { timeoutMs, maxBytes } = DEFAULT_LIMITS): Promise<string> {
  const response = await fetch(url, { headers: REQUEST_HEADERS, signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`Feed ${url} answered with status ${response.status}.`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new Error(`Feed ${url} exceeds maxBytes (${maxBytes}).`);
    chunks.push(chunk);
  }
  const bytes = Buffer.concat(chunks);
  return new TextDecoder(detectEncoding(bytes, response.headers.get('content-type') ?? '')).decode(bytes);
}
