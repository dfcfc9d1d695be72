import type { CallableContract } from '../common/callable';
import type { ConversationReference } from '../messages/contracts';

import { z } from 'zod';

import { documentIdSchema, idSchema } from '../common/id';
import { dealerApplicationFieldsSchema, reviewReasonSchema } from './dealerApplication';
import { quoteAnswerFieldsSchema, quoteRequestFieldsSchema } from './quote';

const applyAsDealerSchema = dealerApplicationFieldsSchema.extend({ submissionId: idSchema });

export const applyAsDealerContract: CallableContract<typeof applyAsDealerSchema, null> = {
  name: 'applyAsDealer',
  requestSchema: applyAsDealerSchema,
};

const submissionSchema = z.object({ dealerId: documentIdSchema, submissionId: idSchema });
export type SubmissionReference = z.infer<typeof submissionSchema>;

const reasonedReviewSchema = submissionSchema.extend({ reason: reviewReasonSchema });

export const approveDealerContract: CallableContract<typeof submissionSchema, null> = {
  name: 'approveDealer',
  requestSchema: submissionSchema,
};

export const rejectDealerContract: CallableContract<typeof reasonedReviewSchema, null> = {
  name: 'rejectDealer',
  requestSchema: reasonedReviewSchema,
};

export const revokeDealerContract: CallableContract<typeof reasonedReviewSchema, null> = {
  name: 'revokeDealer',
  requestSchema: reasonedReviewSchema,
};

const requestQuoteSchema = quoteRequestFieldsSchema.extend({ quoteId: idSchema, dealerId: documentIdSchema });

export const requestQuoteContract: CallableContract<typeof requestQuoteSchema, ConversationReference> = {
  name: 'requestQuote',
  requestSchema: requestQuoteSchema,
};

const answerQuoteSchema = quoteAnswerFieldsSchema.extend({ quoteId: idSchema, answerId: idSchema });

export const answerQuoteContract: CallableContract<typeof answerQuoteSchema, null> = {
  name: 'answerQuote',
  requestSchema: answerQuoteSchema,
};

const closeQuoteSchema = z.object({ quoteId: idSchema });

export const closeQuoteContract: CallableContract<typeof closeQuoteSchema, null> = {
  name: 'closeQuote',
  requestSchema: closeQuoteSchema,
};
