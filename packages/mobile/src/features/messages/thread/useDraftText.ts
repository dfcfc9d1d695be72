import { useAtom } from 'jotai';
import { useEffect, useState } from 'react';

import { draftTextsAtom } from '../outbox';

/** The composer's text. It is stored, so that leaving the conversation or the app does not lose it. */
export function useDraftText(conversationId: string): [text: string, setText: (text: string) => void] {
  const [draftTexts, setDraftTexts] = useAtom(draftTextsAtom);
  const [text, setText] = useState(draftTexts[conversationId] ?? '');

  useEffect(() => {
    void setDraftTexts(({ [conversationId]: _previousText, ...otherTexts }) =>
      text ? { ...otherTexts, [conversationId]: text } : otherTexts,
    );
  }, [conversationId, setDraftTexts, text]);

  return [text, setText];
}
