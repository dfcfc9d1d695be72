import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import { useCallback, useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import { useIsOnline } from '../../services/connectivity/isOnline';
import { useServices } from '../../services/services';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

export function BrowserScreen({ route }: RouteProps<'Browser'>): ReactNode {
  const { url, title } = route.params;
  const { Page } = useServices().webView;
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  // A web view also reports a load for the error page that follows a failure.
  const handleLoad = useCallback(() => setStatus((current) => (current === 'failed' ? current : 'loaded')), []);
  const handleError = useCallback(() => setStatus('failed'), []);

  // The page is not covered while it loads, because its text is readable long before its images and scripts arrive.
  const progress = (
    <Row accessible role="progressbar" aria-label="Loading the page" gap="sm" justify="center" style={styles.progress}>
      <ActivityIndicator color={colors.textMuted} />
      <Text variant="secondary" color="textMuted">
        Loading the page
      </Text>
    </Row>
  );
  return (
    <Screen
      title={title}
      kind="modal"
      layout="fixed"
      banner={status === 'loading' && progress}
      actions={<IconButton label="Open in browser" icon={ExternalLink} onPress={() => Linking.openURL(url)} />}
    >
      {status === 'failed' ? (
        <EmptyState
          icon={Globe}
          title={isOnline ? "This page didn't load" : "You're offline"}
          message={isOnline ? 'The site may be down, or the page may have moved.' : 'Connect, then try again.'}
        >
          <Button label="Retry" variant="secondary" onPress={() => setStatus('loading')} />
        </EmptyState>
      ) : (
        <Page url={url} onLoad={handleLoad} onError={handleError} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { paddingVertical: SPACING.sm } });
