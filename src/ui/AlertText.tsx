import { type ReactNode, useEffect } from 'react';

import { Text, type TextProps } from './Text';
import { useServices } from '../services/ServicesContext';

interface AlertTextProps extends TextProps {
  children: string;
}

/** Text that a screen reader announces when it appears or changes. It is an error by default. */
export function AlertText({ children, ...props }: AlertTextProps): ReactNode {
  const { screenReader } = useServices();
  useEffect(() => {
    screenReader.announceText(children);
  }, [screenReader, children]);
  return (
    <Text role="alert" variant="label" color="error" {...props}>
      {children}
    </Text>
  );
}
