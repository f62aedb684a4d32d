import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { makeStyles, space, useTheme } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { describeError } from './describeError';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  message: string;
  detail?: string;
  icon?: IconName;
  action?: ButtonProps;
}

export function EmptyState({ message, detail, icon = 'tray', action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={34} color="onMuted" />
      </View>
      <Text variant="heading" align="center" style={styles.words}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text color="secondary" align="center" style={styles.words}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

/** `step` names what is being waited for, such as "Opening the well". */
export function LoadingState({ step }: { step: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID="loading" style={styles.state} aria-live="polite">
      <Text color="secondary" align="center">
        {step}
      </Text>
      <View style={styles.bar} aria-hidden>
        <PaperProgressBar indeterminate color={colors.brand} style={styles.track} />
      </View>
    </View>
  );
}

interface ErrorStateProps {
  /** A sentence, or whatever was thrown. */
  error: unknown;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ error, title = 'That did not work', onRetry }: ErrorStateProps): ReactElement {
  const action = onRetry && ({ label: 'Retry', icon: 'refresh', onPress: onRetry } as const);
  return (
    <EmptyState icon="alert-circle-outline" message={title} detail={describeError(error)} action={action} />
  );
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  disc: { padding: space.lg, borderRadius: 40, backgroundColor: colors.muted },
  words: { maxWidth: 460 },
  bar: { width: 220, height: 6 },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.track },
}));
