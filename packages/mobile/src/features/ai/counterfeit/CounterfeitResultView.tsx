import type { CounterfeitResult, PhotoInspection } from '@fineweight/core/ai/counterfeitResult';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Droplet from 'lucide-react-native/icons/droplet';
import Eye from 'lucide-react-native/icons/eye';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { isUnsure } from '@fineweight/core/ai/identifiedItem';
import { Divider } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { ItemHeading } from '../../../ui/ItemHeading';
import { useAppNavigation } from '../../../ui/navigation';
import { Notice } from '../../../ui/Notice';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { ResultFrame } from '../ResultFrame';
import { formatConfidence } from '../ResultParts';
import { CheckRow } from './CheckRow';
import { describeRisk, getPieceName, MEASUREMENT_LIMITS, RISK_TITLES } from './riskText';

const RISK_STYLES = {
  high: { tone: 'loss', icon: TriangleAlert },
  caution: { tone: 'warning', icon: Eye },
  inconclusive: { tone: 'warning', icon: CircleQuestionMark },
  noFlags: { tone: 'gain', icon: Ruler },
} as const;

/** Unlike a list row, it never truncates the model's text. */
function Finding({ icon, title, detail }: { icon: LucideIcon; title: string; detail: string }): ReactNode {
  return (
    <Row accessible inset gap="md">
      <Icon icon={icon} size={20} color="accentText" />
      <Column fill>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function PhotoFindings({ inspection, photoUrls }: { inspection: PhotoInspection; photoUrls: string[] }): ReactNode {
  const navigation = useAppNavigation();
  const { flags, confidence } = inspection;
  return (
    <View style={styles.findings}>
      <SectionHeader
        title="From your photos"
        action={{ label: 'View photos', onPress: () => navigation.navigate('PhotoViewer', { urls: photoUrls }) }}
      />
      {flags.map((flag, index) => (
        <Finding
          key={index}
          icon={Eye}
          title={flag.description}
          detail={`${isUnsure(flag.confidence) ? 'Unsure · ' : ''}${formatConfidence(flag.confidence)}`}
        />
      ))}
      {isUnsure(confidence) && (
        <Finding icon={CircleQuestionMark} title="Unsure" detail="These photos are hard to judge. Try sharper ones." />
      )}
      {!isUnsure(confidence) && flags.length === 0 && (
        <Finding icon={Eye} title="Nothing stood out" detail={formatConfidence(confidence)} />
      )}
    </View>
  );
}

export interface CounterfeitResultViewProps {
  result: CounterfeitResult;
  photoUrls?: string[];
  onDelete?: () => Promise<void>;
}

export function CounterfeitResultView({ result, photoUrls = [], onDelete }: CounterfeitResultViewProps): ReactNode {
  const navigation = useAppNavigation();
  const { metal, riskLevel, checks, photoInspection } = result;
  const primaryAction = { label: 'Find a dealer', onPress: () => navigation.navigate('Dealers') };

  return (
    <ResultFrame tool="counterfeit" primaryAction={primaryAction} onDelete={onDelete}>
      <Notice {...RISK_STYLES[riskLevel]} title={RISK_TITLES[riskLevel]} message={describeRisk(result)} />
      <ItemHeading
        item={{ ...result, name: getPieceName(result) }}
        subtitle={
          result.isCatalogProduct ? 'Compared with mint specifications' : `Compared with the density of ${metal}`
        }
      />
      <Divider />
      {checks.map((check) => (
        <CheckRow key={check.kind} check={check} />
      ))}
      {photoInspection && <PhotoFindings inspection={photoInspection} photoUrls={photoUrls} />}
      {result.needsWaterWeight && riskLevel === 'caution' && (
        <Notice icon={Droplet} message="Thickness cannot expose copper in silver. Add the weight in water." />
      )}
      <Notice icon={AudioWaveform} message={MEASUREMENT_LIMITS[metal]} />
    </ResultFrame>
  );
}

const styles = StyleSheet.create({ findings: { marginHorizontal: -SPACING.lg, gap: SPACING.sm } });
