import { useRef, useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { findRangeProblem, type Change } from '@domain/choke/checks';
import { describeChange } from '@domain/choke/log';
import { parseSetpoint, roundPsi } from '@domain/choke/setpoint';
import type { ChokeStatus } from '@domain/choke/status';
import { clamp } from '@domain/numbers';
import { Button, Row, Text } from '@/components/ui';
import { makeStyles, radius, space, touch, typography, useTheme } from '@/theme';
import { Keypad } from './Keypad';

const STEP_PSI = 25;
const MAX_KEYED_LENGTH = 7;

interface SetpointEntryProps {
  /** Null while no setpoint can be sent. */
  status: ChokeStatus | null;
  text: string;
  onChangeText: (text: string) => void;
  onReview: (change: Change) => void;
  /** Scrolls a view into sight. The keypad pushes the Review button down. */
  reveal: (part: View) => void;
}

export function SetpointEntry(props: SetpointEntryProps): ReactElement {
  const { status, text, onChangeText, onReview, reveal } = props;
  const entry = useRef<View>(null);
  const styles = useStyles();
  const { colors } = useTheme();
  const [hasKeypad, setHasKeypad] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const previousPsi = status?.plc?.activePsi ?? null;
  const parsed = parseSetpoint(text);
  const change =
    previousPsi === null || parsed.value === undefined ? null : { previousPsi, setpointPsi: parsed.value };
  const disabled = previousPsi === null;

  function edit(next: string): void {
    setProblem(null);
    onChangeText(next);
  }

  function step(byPsi: number): void {
    const fromPsi = parsed.value ?? previousPsi ?? 0;
    // Only the end that the step moves towards stops it, so that a step is never longer than it says.
    const highestPsi = Math.max(fromPsi, status?.maxPsi ?? 0);
    edit(String(roundPsi(clamp(fromPsi + byPsi, 0, highestPsi))));
  }

  function review(): void {
    if (!status) return;
    const found = parsed.error === undefined ? findRangeProblem(status, parsed.value) : parsed.error;
    setProblem(found);
    if (found !== null || !change) return;
    setHasKeypad(false);
    onReview(change);
  }

  const renderStep = (sign: 1 | -1): ReactElement => (
    <Button
      large
      kind="tint"
      label={`${sign > 0 ? '+' : '−'}${STEP_PSI}`}
      accessibilityLabel={`${sign > 0 ? 'Raise' : 'Lower'} by ${STEP_PSI} psi`}
      disabled={disabled}
      onPress={() => step(sign * STEP_PSI)}
      style={styles.step}
    />
  );

  return (
    <View
      ref={entry}
      onLayout={() => hasKeypad && entry.current && reveal(entry.current)}
      style={styles.entry}
    >
      <Row gap="sm" align="stretch">
        {renderStep(-1)}
        <View style={[styles.box, hasKeypad && styles.editing, disabled && styles.disabled]}>
          <TextInput
            accessibilityLabel="New setpoint"
            accessibilityHint={problem ?? 'psi'}
            value={text}
            placeholder="New setpoint"
            placeholderTextColor={colors.secondary}
            readOnly={disabled}
            inputMode="none"
            autoCorrect={false}
            onChangeText={edit}
            onFocus={() => setHasKeypad(!disabled)}
            onPressIn={() => setHasKeypad(!disabled)}
            onSubmitEditing={review}
            style={[styles.input, text === '' && typography.body]}
          />
          <Text variant="caption" style={styles.unit}>
            psi
          </Text>
        </View>
        {renderStep(1)}
      </Row>
      {problem !== null && !disabled && (
        <Text variant="caption" color="criticalText" role="alert">
          {problem}
        </Text>
      )}
      {hasKeypad && !disabled && (
        <Keypad
          onType={(character) => edit(text.length < MAX_KEYED_LENGTH ? text + character : text)}
          onErase={() => edit(text.slice(0, -1))}
        />
      )}
      <Row gap="sm">
        {hasKeypad && !disabled && (
          <Button
            large
            kind="tint"
            label="Clear"
            onPress={() => {
              edit('');
              setHasKeypad(false);
            }}
          />
        )}
        <Button
          large
          kind="slate"
          label={change ? `Review ${describeChange(change)}` : 'Review setpoint'}
          disabled={disabled}
          onPress={review}
          style={styles.review}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: { gap: space.sm },
  step: { width: 64, paddingHorizontal: 0 },
  box: {
    flex: 1,
    minHeight: touch.large,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  editing: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  disabled: { borderColor: colors.divider, backgroundColor: colors.track },
  input: {
    ...typography.value,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { flexShrink: 0 },
  review: { flex: 1 },
}));
