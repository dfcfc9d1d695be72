import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { formatDate, formatTime } from '../../ui/formatDate';
import { useAppNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function NewsReaderScreen({ route }: RouteProps<'NewsReader'>): ReactNode {
  const navigation = useAppNavigation();
  const { title, source, summary, url, publishedAt } = route.params.item;
  const openArticle = (): void => navigation.navigate('Browser', { url, title: source });
  return (
    <Screen footer={<Button fill label="Open full article" onPress={openArticle} />}>
      <Column gap="sm">
        <Text variant="secondaryMedium" color="accentText">
          {source}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {formatDate(publishedAt)} · {formatTime(publishedAt)}
        </Text>
      </Column>
      <Divider />
      {summary ? (
        summary.split('\n\n').map((paragraph, index) => (
          <Text key={index} selectable style={styles.paragraph}>
            {paragraph}
          </Text>
        ))
      ) : (
        <Text color="textMuted">This story has no summary. Open the full article to read it.</Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { fontSize: 17, lineHeight: 27 } });
