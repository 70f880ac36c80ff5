import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';

export function QuestionRow({ question, answer }: { question: string; answer: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.control}>
        <Text variant="bodyStrong" style={styles.question}>
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.lg },
  question: { flex: 1 },
  answer: { paddingBottom: spacing.lg },
});
