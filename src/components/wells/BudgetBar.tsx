import type { ReactElement } from 'react';
import { gradeBudget, roundBudgetPct, type BudgetLevel } from '@domain/costs/totals';
import { Column, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { type Tone, TONES } from '@/theme';

export const BUDGET_LOOKS: Record<BudgetLevel, { tone: Tone; words: string }> = {
  green: { tone: 'good', words: 'Within AFE' },
  amber: { tone: 'warning', words: 'Near AFE' },
  red: { tone: 'critical', words: 'Over AFE' },
};

interface BudgetBarProps {
  spent: number;
  afeTotal: number;
  formatAmount: (minorUnits: number) => string;
}

export function BudgetBar({ spent, afeTotal, formatAmount }: BudgetBarProps): ReactElement {
  const level = gradeBudget(spent, afeTotal);
  const { tone, words } = BUDGET_LOOKS[level];
  const pct = `${roundBudgetPct(spent, afeTotal)}%`;
  return (
    <Column gap="xs">
      <Row wrap gap="sm" justify="space-between">
        <Text color="secondary">{`${formatAmount(spent)} of ${formatAmount(afeTotal)} AFE`}</Text>
        <Row gap="xs">
          {level !== 'green' && (
            <>
              <Icon name={level === 'red' ? 'alert-octagon' : 'alert'} size={16} color={TONES[tone].text} />
              <Text variant="caption" color={TONES[tone].text}>
                {words}
              </Text>
            </>
          )}
          <Text variant="strong">{pct}</Text>
        </Row>
      </Row>
      <ProgressBar
        fraction={spent / afeTotal}
        tone={tone}
        label={`${pct} spent. ${words}`}
        testID={`afe-bar-${level}`}
      />
    </Column>
  );
}
