import type { SubmissionReference } from '@fineweight/core/dealers/contracts';
import type { QuoteRequest } from '@fineweight/core/dealers/quote';
import type { Feature } from '../../ui/navigation';

import { MODAL_OPTIONS } from '../../ui/navigation';
import { AdminDealersScreen } from './admin/AdminDealersScreen';
import { DealerRefusalScreen } from './admin/DealerRefusalScreen';
import { DealerReviewScreen } from './admin/DealerReviewScreen';
import { DealerApplicationScreen } from './application/DealerApplicationScreen';
import { DealerProfileScreen } from './directory/DealerProfileScreen';
import { DealersScreen } from './directory/DealersScreen';
import { QuoteAnswerFormScreen } from './quotes/QuoteAnswerFormScreen';
import { QuoteRequestFormScreen } from './quotes/QuoteRequestFormScreen';
import { QuotesScreen } from './quotes/QuotesScreen';

declare global {
  interface AppRoutes {
    Dealers: undefined;
    DealerProfile: { dealerId: string };
    DealerApplication: undefined;
    Quotes: undefined;
    QuoteRequestForm: { dealerId: string; businessName: string };
    QuoteAnswerForm: { quote: QuoteRequest };
    AdminDealers: undefined;
    DealerReview: { dealerId: string };
    DealerRefusal: SubmissionReference & { action: 'reject' | 'revoke' };
  }
}

export const dealersFeature: Feature = {
  screens: {
    Dealers: { component: DealersScreen },
    DealerProfile: { component: DealerProfileScreen },
    DealerApplication: { component: DealerApplicationScreen },
    Quotes: { component: QuotesScreen },
    QuoteRequestForm: { component: QuoteRequestFormScreen, options: MODAL_OPTIONS },
    QuoteAnswerForm: { component: QuoteAnswerFormScreen, options: MODAL_OPTIONS },
    AdminDealers: { component: AdminDealersScreen },
    DealerReview: { component: DealerReviewScreen },
    DealerRefusal: { component: DealerRefusalScreen, options: MODAL_OPTIONS },
  },
};
