import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

interface AlertTextProps extends TextProps {
  children: string;
}

/** Text that a screen reader announces when it appears or changes. It is an error by default. */
export function AlertText({ children, ...props }: AlertTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" variant="label" color="error" {...props}>
      {children}
    </Text>
  );
}
