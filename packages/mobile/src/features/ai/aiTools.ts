import type { AiTool } from '@fineweight/core/ai/aiRequest';
import type { LucideIcon } from 'lucide-react-native';

import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

interface AiToolEntry {
  title: string;
  shortTitle: string;
  icon: LucideIcon;
  route: 'AiIdentify' | 'AiPrice' | 'AiCounterfeit';
}

export const AI_TOOLS: Record<AiTool, AiToolEntry> = {
  identify: { title: 'Identify', shortTitle: 'Identify', icon: ScanSearch, route: 'AiIdentify' },
  price: { title: 'Price guide', shortTitle: 'Price guide', icon: CircleDollarSign, route: 'AiPrice' },
  counterfeit: { title: 'Counterfeit check', shortTitle: 'Fake check', icon: ShieldCheck, route: 'AiCounterfeit' },
};
