import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Option } from './option';

import { atom, useAtomValue, useSetAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface PromptOption<Value> extends Option<Value> {
  icon?: LucideIcon;
  isDestructive?: boolean;
}

export interface Prompts {
  /** Resolves to true when the user confirms. */
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Resolves to the chosen option, or undefined when the user dismisses the sheet. */
  chooseOption<Value>(
    title: string,
    options: PromptOption<Value>[],
    selectedValue?: Value,
  ): Promise<PromptOption<Value> | undefined>;
}

type Answer<Result> = (result?: Result) => void;

interface ActivePrompt {
  title: string;
  isOpen: boolean;
  content: ReactNode;
  cancel: () => void;
  onDismiss?: () => void;
}

const activePromptAtom = atom<ActivePrompt | null>(null);

function renderConfirmation(
  { message, confirmLabel, cancelLabel = 'Cancel', isDestructive }: Confirmation,
  submitAnswer: Answer<boolean>,
): ReactNode {
  return (
    <>
      <Text color="textMuted">{message}</Text>
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => submitAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => submitAnswer()} />
      </Column>
    </>
  );
}

function renderOptions<Value>(
  options: PromptOption<Value>[],
  selectedValue: Value | undefined,
  submitAnswer: Answer<PromptOption<Value>>,
): ReactNode {
  return (
    <View style={styles.options}>
      {options.map((option, index) => (
        <ListRow
          key={option.label}
          title={option.label}
          titleColor={option.isDestructive ? 'loss' : undefined}
          icon={option.icon}
          hasDivider={index < options.length - 1}
          trailing={option.value === selectedValue ? <Icon icon={Check} size={18} color="accentText" /> : null}
          onPress={() => submitAnswer(option)}
        />
      ))}
    </View>
  );
}

/** Asks a question in a bottom sheet. iOS cannot show one over an open `Sheet`, so close that first. */
export function usePrompts(): Prompts {
  const setPrompt = useSetAtom(activePromptAtom);

  return useMemo(() => {
    function showPrompt<Result>(
      title: string,
      renderContent: (submitAnswer: Answer<Result>) => ReactNode,
    ): Promise<Result | undefined> {
      return new Promise((resolve) => {
        function submitAnswer(result?: Result): void {
          // iOS refuses to present a modal during another's dismissal, so the caller resumes after it.
          setPrompt((prompt) => prompt && { ...prompt, isOpen: false, onDismiss: () => resolve(result) });
          if (Platform.OS !== 'ios') resolve(result);
        }
        setPrompt({ title, isOpen: true, content: renderContent(submitAnswer), cancel: () => submitAnswer() });
      });
    }

    return {
      confirmAction: async (confirmation) =>
        (await showPrompt<boolean>(confirmation.title, (submitAnswer) =>
          renderConfirmation(confirmation, submitAnswer),
        )) ?? false,
      chooseOption: <Value,>(title: string, options: PromptOption<Value>[], selectedValue?: Value) =>
        showPrompt<PromptOption<Value>>(title, (submitAnswer) => renderOptions(options, selectedValue, submitAnswer)),
    };
  }, [setPrompt]);
}

export function PromptHost(): ReactNode {
  const prompt = useAtomValue(activePromptAtom);
  if (!prompt) return null;
  return (
    <Sheet isOpen={prompt.isOpen} title={prompt.title} onClose={prompt.cancel} onDismiss={prompt.onDismiss}>
      {prompt.content}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -SPACING.lg } });
