import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COST_CATEGORIES, COST_CATEGORY_LABELS } from '@domain/records/costs';
import { FieldRow, NumberField, useLayout } from '@/components/ui';

/** One amount for each of the ten categories, under the form's field `name`. */
export function CategoryFields({ name, currency }: { name: string; currency: string }): ReactElement {
  const { compact } = useLayout();
  return (
    <FieldRow>
      {COST_CATEGORIES.map((category) => (
        <NumberField
          key={category}
          name={`${name}.${category}`}
          label={COST_CATEGORY_LABELS[category]}
          unit={compact ? undefined : currency}
          placeholder="0"
          style={compact ? styles.half : styles.quarter}
        />
      ))}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '40%' },
  quarter: { flexBasis: '22%', maxWidth: '23.8%' },
});
