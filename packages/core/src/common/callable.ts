import type { z } from 'zod';

/** The single declaration of a callable function, shared by the app and the server. */
export interface CallableContract<RequestSchema extends z.ZodType, Response> {
  /** The deployed function's name. It equals the name under which the server exports it. */
  name: string;
  requestSchema: RequestSchema;
  /** Never set. It carries the response type. */
  response?: Response;
}
