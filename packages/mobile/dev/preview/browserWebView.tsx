import type { ReactNode } from 'react';
import type { WebPageProps, WebView } from '../../src/services/webView/webView';

import { useEffect, useState } from 'react';

/** An iframe reports no load failure, so this fetches the page and displays its text. */
function FramedPage({ url, onLoad, onError }: WebPageProps): ReactNode {
  const [html, setHtml] = useState<string>();
  useEffect(() => {
    fetch(url)
      .then((response) => (response.ok ? response.text() : Promise.reject(new Error(`Status ${response.status}.`))))
      .then(setHtml, onError);
  }, [onError, url]);
  if (html === undefined) return null;
  return <iframe title="Web page" sandbox="" srcDoc={html} onLoad={onLoad} style={{ border: 0, flex: 1 }} />;
}

export const browserWebView: WebView = { Page: FramedPage };
