import { createContext, type ReactElement, type ReactNode } from 'react';
import { Row } from './layout';

/** True among a row of buttons, where a message takes a line of its own so as not to push them apart. */
export const ActionsContext = createContext(false);

/** The buttons that end a dialog or a form. */
export function Actions({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap gap="sm" justify="flex-end" align="flex-end">
      <ActionsContext value>{children}</ActionsContext>
    </Row>
  );
}
