import { render, screen } from '@testing-library/react-native';

import { nativeWebView } from './nativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(props = {}) {
  render(<nativeWebView.Page url="https://news.test/story" {...props} />);
  return screen.root.props;
}

describe('nativeWebView', () => {
  it.each([
    ['https://news.test/next', true],
    ['about:blank', true],
    ['tel:5550100', false],
    ['fineweight://listing/1', false],
  ])('answers a navigation to %s with %s', (url, expected) => {
    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(expected);
  });

  it.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'reports %s as a failure',
    (eventName) => {
      const onError = jest.fn();
      renderWebView({ onError })[eventName]({ nativeEvent: {} });
      expect(onError).toHaveBeenCalled();
    },
  );
});
