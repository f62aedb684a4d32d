export { Actions } from './Actions';
export { Badge } from './Badge';
export { Button, type ButtonKind, type ButtonProps, IconButton } from './Button';
export { Card } from './Card';
export { Chip, Chips, type Option, TabStrip } from './Chips';
export { describeError } from './describeError';
export { ConfirmDialog, Dialog } from './Dialog';
export { DateInput } from './form/DateInput';
export { FieldFrame, FieldRow } from './form/FieldFrame';
export {
  ChipsField,
  DateField,
  DateTimeField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
} from './form/fields';
export { Form, FormDialog, hasUnsavedInput, SubmitButton } from './form/Form';
export { Input } from './form/Input';
export { RemoveRowButton } from './form/RemoveRowButton';
export { Select } from './form/Select';
export { Icon, type IconName, TONE_ICONS } from './Icon';
export { Column, Divider, Fact, Panes, Row, SectionLabel, useLayout } from './layout';
export { Notice } from './Notice';
export { ProgressBar } from './ProgressBar';
export { EmptyState, ErrorState, LoadingState } from './states';
export { Table, type TableColumn } from './Table';
export { Text } from './Text';
export { Tile } from './Tile';
export { Toggle } from './Toggle';
export { Touchable } from './Touchable';
