import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { makeStyles, radius, space, touch, typography } from '@/theme';
import { Text } from '../Text';

const USUAL_FIELD_WIDTH = 150;
const FieldWidthContext = createContext<number | null>(null);

export interface FieldLook {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fields side by side, wrapping where each would be narrower than `minWidth`. */
export function FieldRow({
  children,
  minWidth = USUAL_FIELD_WIDTH,
}: {
  children: ReactNode;
  minWidth?: number;
}): ReactElement {
  const styles = useFieldStyles();
  return (
    <FieldWidthContext value={minWidth}>
      <View style={styles.row}>{children}</View>
    </FieldWidthContext>
  );
}

/** A control's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
}: FieldLook & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const width = useContext(FieldWidthContext);
  return (
    <View style={[styles.field, width !== null && { flexGrow: 1, flexShrink: 1, flexBasis: width }, style]}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {children}
      {error === undefined ? (
        hint !== undefined && <Text variant="caption">{hint}</Text>
      ) : (
        <Text variant="caption" color="criticalText" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  field: { gap: space.xs },
  label: { fontWeight: '600' },
  box: {
    minHeight: touch.normal,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.criticalText },
  disabled: { borderColor: colors.divider, backgroundColor: colors.muted },
  input: {
    flex: 1,
    width: 0,
    minHeight: touch.normal - 2,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
  chosen: { flex: 1 },
}));
