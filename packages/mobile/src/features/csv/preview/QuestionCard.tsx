import type { Answer, Question } from '@fineweight/core/csv/questions';
import type { ReactNode } from 'react';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/Card';
import { formatCount } from '../../../ui/formatNumber';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { getQuestionText } from './questionTexts';

export interface QuestionCardProps {
  question: Question;
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const { colors } = useTheme();
  const { title, describe, labels } = getQuestionText(question.kind);
  return (
    <Card isFlush>
      <Column gap="xs" style={styles.heading}>
        <Row gap="sm" align="flex-start">
          <Text variant="bodyStrong" style={styles.text}>
            {title}
          </Text>
          <Tag label={formatCount(question.rowNumbers.length, 'row')} tone={answer ? 'neutral' : 'warning'} />
        </Row>
        <Text variant="secondary" color="textMuted">
          {describe(question.example)}
        </Text>
      </Column>
      <View role="radiogroup" aria-label={title}>
        {question.options.map((option) => {
          const isSelected = option === answer;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onAnswer(option)}
              style={[styles.option, { borderColor: colors.border }]}
            >
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                size={20}
                color={isSelected ? 'accentText' : 'textMuted'}
              />
              <Text style={styles.text}>{labels[option]}</Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.md },
  option: {
    alignItems: 'center',
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
