import { useRef } from 'react';

import { createId } from '@fineweight/core/common/id';

/**
 * Returns a function that gives the id under which to send `input` as a message. A retry of the same input keeps
 * its id. Changed input gets a new one, because the server answers a known id with success and stores nothing.
 */
export function useSubmissionId(): (input: object) => string {
  const submissionRef = useRef<{ inputJson: string; id: string }>(undefined);
  return (input) => {
    const inputJson = JSON.stringify(input);
    if (submissionRef.current?.inputJson !== inputJson) submissionRef.current = { inputJson, id: createId() };
    return submissionRef.current.id;
  };
}
