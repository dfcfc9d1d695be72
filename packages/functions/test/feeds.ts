/** Returns an RSS 2.0 document. Each item's fields override those of a valid item; `null` omits the element. */
export function createRssFeed(items) {
  const itemElements = items.map((overrides, index) => {
    const fields = {
      title: `Story ${index}`,
      link: `https://news.test/${index}`,
      pubDate: new Date().toUTCString(),
      ...overrides,
    };
    const elements = Object.entries(fields)
      .filter(([, value]) => value !== null)
      .map(([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`);
    return `<item>${elements.join('')}</item>`;
  });
  return `<rss version="2.0"><channel><title>Test feed</title>${itemElements.join('')}</channel></rss>`;
}
