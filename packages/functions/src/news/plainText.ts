import { compile } from 'html-to-text';

/** Bounds the work for a feed that carries whole articles. */
const MAX_HTML_LENGTH = 50_000;

const OMITTED_SELECTORS = ['img', 'figure', 'script', 'style', 'iframe', 'hr'];
const BLOCK_SELECTORS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li', 'table', 'tr'];

/** WordPress appends this paragraph to every summary. */
const FEED_FOOTER_PATTERN = /^The post .+ (appeared first|first appeared) on .+$/;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    ...OMITTED_SELECTORS.map((selector) => ({ selector, format: 'skip' })),
    ...BLOCK_SELECTORS.map((selector) => ({ selector, format: 'block' })),
  ],
});

/** Removes markup and decodes entities. */
export function extractParagraphs(html: string): string[] {
  return convertHtml(html.slice(0, MAX_HTML_LENGTH))
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph && !FEED_FOOTER_PATTERN.test(paragraph));
}
