import type { CompletedAiRequest } from '@fineweight/core/ai/aiRequest';
import type { Measurements } from '@fineweight/core/ai/measurements';
import type { Feature } from '../../ui/navigation';

import { CounterfeitScreen } from './counterfeit/CounterfeitScreen';
import { AiHistoryScreen } from './history/AiHistoryScreen';
import { IdentifyScreen } from './identify/IdentifyScreen';
import { PriceScreen } from './price/PriceScreen';
import { AiResultScreen, MeasurementResultScreen } from './ResultScreens';

/** Returning to a tool with a new `formKey` empties its form. */
type AiToolParams = { formKey: string } | undefined;

declare global {
  interface AppRoutes {
    AiIdentify: AiToolParams;
    AiPrice: AiToolParams;
    AiCounterfeit: AiToolParams;
    AiResult: { request: CompletedAiRequest };
    MeasurementResult: { measurements: Measurements };
    AiHistory: undefined;
  }
}

export const aiFeature: Feature = {
  screens: {
    AiIdentify: { component: IdentifyScreen },
    AiPrice: { component: PriceScreen },
    AiCounterfeit: { component: CounterfeitScreen },
    AiResult: { component: AiResultScreen },
    MeasurementResult: { component: MeasurementResultScreen },
    AiHistory: { component: AiHistoryScreen },
  },
};
