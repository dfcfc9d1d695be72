import type { CompletedAiRequest } from '@fineweight/core/ai/aiRequest';
import type { Metal, ProductForm } from '@fineweight/core/common/metal';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';

import History from 'lucide-react-native/icons/history';
import { StyleSheet } from 'react-native';

import { isUnsure } from '@fineweight/core/ai/identifiedItem';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { formatDate } from '../../../ui/formatDate';
import { ListRow } from '../../../ui/ListRow';
import { useAppNavigation } from '../../../ui/navigation';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';
import { ItemThumbnail } from '../../photos/ItemThumbnail';
import { AI_TOOLS } from '../aiTools';
import { getPieceName, RISK_TITLES } from '../counterfeit/riskText';
import { formatPriceRange } from '../price/PriceResultView';
import { QuotaCard } from '../QuotaCard';
import { formatConfidence } from '../ResultParts';

interface RequestSummary {
  name: string;
  metal: Metal;
  form: ProductForm;
  finding: string;
}

function summarizeRequest({ tool, result }: CompletedAiRequest): RequestSummary {
  if (tool === 'counterfeit') return { ...result, name: getPieceName(result), finding: RISK_TITLES[result.riskLevel] };
  if (isUnsure(result.confidence)) return { ...result.item, finding: 'Unsure' };
  return { ...result.item, finding: tool === 'price' ? formatPriceRange(result) : formatConfidence(result.confidence) };
}

function HistoryRow({ request }: { request: CompletedAiRequest }): ReactNode {
  const navigation = useAppNavigation();
  const { name, metal, form, finding } = summarizeRequest(request);
  return (
    <ListRow
      title={name}
      subtitle={`${finding}\n${AI_TOOLS[request.tool].title} · ${formatDate(request.createdAt)}`}
      leading={<ItemThumbnail url={request.inputPhotoUrls[0]} metal={metal} form={form} size={48} />}
      onPress={() => navigation.navigate('AiResult', { request })}
    />
  );
}

export interface AiHistoryViewProps {
  history: RemoteData<PagedItems<CompletedAiRequest>>;
}

export function AiHistoryView({ history }: AiHistoryViewProps): ReactNode {
  const navigation = useAppNavigation();
  const empty = (
    <EmptyState icon={History} title="No results yet" message="Answers from the AI tools are kept here.">
      <Button label="Identify a piece" onPress={() => navigation.popTo('AiIdentify')} />
    </EmptyState>
  );
  return (
    <Screen title="Past results" layout="fixed" banner={<OfflineBanner remote={history} />}>
      <Column inset style={styles.quota}>
        <QuotaCard />
      </Column>
      <RemoteContent remote={history}>
        {(pages) => (
          <PagedList pages={pages} empty={empty} renderItem={(request) => <HistoryRow request={request} />} />
        )}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ quota: { paddingVertical: SPACING.sm } });
